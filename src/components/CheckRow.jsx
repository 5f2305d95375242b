import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** A ListRow that is a checkbox. */
const CheckRow = ({isChecked, onPress, ...rowProps}) => (
  <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
    <ListRow
      accessory={<Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
      {...rowProps}
    />
  </Touchable>
);

export default CheckRow;
