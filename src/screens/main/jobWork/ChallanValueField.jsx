import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import DecimalField from '../../../components/forms/DecimalField';
import {usePermission} from '../../../hooks/usePermission';
import {useSuggestedValue} from '../../../hooks/useSuggestedValue';
import {selectLastDeclaredLine} from '../../../redux/selectors/jobCards';
import {parseDecimal, roundMoney} from '../../../utils/decimal';
import {isOutward} from '../../../utils/jobCards';

/** A user who cannot see the cost enters the value, which starts at the last rate entered. */
const RequiredValueField = ({path, card, itemId}) => {
  const qty = parseDecimal(useWatch({name: `${path}.qty`}));
  const lastLine = useSelector(state => selectLastDeclaredLine(state, card.direction, itemId));
  const value = qty && lastLine && roundMoney(qty.times(lastLine.declared_value).div(lastLine.qty));
  useSuggestedValue(`${path}.taxable_value`, value ? value.toFixed() : '');

  return <ValueField path={path} hint="Without GST" isPositive isRequired />;
};

const ValueField = ({path, ...props}) => (
  <DecimalField name={`${path}.taxable_value`} label="Challan value" format="money" {...props} />
);

/** Edits the `taxable_value` of the material line at `path`. */
const ChallanValueField = ({path, card, itemId}) => {
  const canViewCost = usePermission('stock.view_cost');
  if (!isOutward(card)) {
    return <ValueField path={path} hint="As on their challan" />;
  }
  return canViewCost ? (
    <ValueField path={path} hint="Blank uses your cost" />
  ) : (
    <RequiredValueField path={path} card={card} itemId={itemId} />
  );
};

export default ChallanValueField;
