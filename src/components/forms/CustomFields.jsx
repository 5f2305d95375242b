import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {selectActiveFields} from '../../redux/selectors/customFields';
import {MAX_LENGTHS} from '../../utils/validation';
import Section from '../Section';
import DateField from './DateField';
import DecimalField from './DecimalField';
import SelectField from './SelectField';
import TextField from './TextField';

const BLANK_OPTION = {value: '', label: 'None'};

/** A stored value stays selectable after it is removed from `options`. */
const OptionField = ({options, ...props}) => {
  const currentValue = useWatch({name: props.name});
  const values = [...new Set([...options, currentValue])].filter(Boolean);
  const valueOptions = values.map(value => ({value, label: value}));
  return (
    <SelectField
      {...props}
      options={props.isRequired ? valueOptions : [BLANK_OPTION, ...valueOptions]}
    />
  );
};

const CustomField = ({field}) => {
  const props = {name: `custom.${field.key}`, label: field.label, isRequired: field.is_required};
  switch (field.type) {
    case 'number':
      return <DecimalField {...props} format="measurement" isSigned />;
    case 'date':
      return <DateField {...props} />;
    case 'select':
      return <OptionField {...props} options={field.options} />;
    default:
      return <TextField {...props} maxLength={MAX_LENGTHS.note} />;
  }
};

/** The company's own fields for `entity`, bound to the form's `custom`. */
const CustomFields = ({entity, documentKind}) => {
  const fields = useSelector(state => selectActiveFields(state, entity, documentKind));
  return fields.length > 0 ? (
    <Section title="Extra details">
      {fields.map(field => (
        <CustomField key={field.id} field={field} />
      ))}
    </Section>
  ) : null;
};

export default CustomFields;
