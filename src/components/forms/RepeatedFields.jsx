import {useFieldArray} from 'react-hook-form';
import Button from '../Button';
import Section from '../Section';

/** A short list of sub-forms under `name`. `children(namePrefix)` renders the fields of one. */
const RepeatedFields = ({name, entryLabel, addLabel, newEntry, children}) => {
  const {fields, append, remove} = useFieldArray({name, keyName: 'fieldKey'});
  return (
    <>
      {fields.map(({fieldKey}, index) => (
        <Section
          key={fieldKey}
          title={`${entryLabel} ${index + 1}`}
          actionLabel="Remove"
          onAction={() => remove(index)}>
          {children(`${name}.${index}.`)}
        </Section>
      ))}
      <Button variant="secondary" icon="plus" label={addLabel} onPress={() => append(newEntry)} />
    </>
  );
};

export default RepeatedFields;
