import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import Form from '../../../../components/forms/Form';
import SelectField from '../../../../components/forms/SelectField';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectUsers} from '../../../../redux/selectors/company';
import {buildRequest} from '../../../../services/api/requests';
import {toRecordOptions} from '../../../../utils/collections';

/** Edits `filters`, which is `{user_id, entity}` with an empty string for any. */
const AuditFilterSheet = ({filters, onApply, onClose}) => {
  const users = useSelector(selectUsers);
  const {data} = useServerQuery(buildRequest('GET', '/audit-logs/entities'));
  const form = useForm({defaultValues: filters});
  const entityOptions = (data?.items ?? []).map(({name, label}) => ({value: name, label}));

  const handleApply = form.handleSubmit(values => {
    onClose();
    onApply(values);
  });

  return (
    <Sheet title="Filter" onClose={onClose} footer={<Button label="Apply" onPress={handleApply} />}>
      <Form form={form}>
        <SelectField
          name="user_id"
          label="Changed by"
          options={[{value: '', label: 'Anyone'}, ...toRecordOptions(users)]}
        />
        <SelectField
          name="entity"
          label="Kind of record"
          hint="For one record, open it and tap History."
          options={[{value: '', label: 'Every kind'}, ...entityOptions]}
        />
      </Form>
    </Sheet>
  );
};

export default AuditFilterSheet;
