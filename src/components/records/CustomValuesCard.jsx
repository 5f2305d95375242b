import {useSelector} from 'react-redux';
import {selectEntityFields} from '../../redux/selectors/customFields';
import {describeCustomValues} from '../../utils/customFields';
import Card from '../Card';
import DetailLine from '../DetailLine';

const CustomValuesCard = ({entity, record}) => {
  const fields = useSelector(state => selectEntityFields(state, entity, record.kind));
  const lines = describeCustomValues(fields, record.custom);
  return lines.length > 0 ? (
    <Card title="Extra details">
      {lines.map(({key, label, value}) => (
        <DetailLine key={key} label={label} value={value} />
      ))}
    </Card>
  ) : null;
};

export default CustomValuesCard;
