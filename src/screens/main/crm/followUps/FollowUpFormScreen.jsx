import FormScreen from '../../../../components/forms/FormScreen';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {updateLead} from '../../../../redux/operations/leads';
import {withLead} from '../withLead';
import FollowUpFields from './FollowUpFields';
import {toFollowUpBody, toFollowUpValues} from './followUpFormValues';

const FollowUpFormScreen = ({lead}) => {
  const editor = useOperationForm({
    getDefaultValues: () => toFollowUpValues(lead),
    buildOperation: values => updateLead(lead, toFollowUpBody(values)),
    successMessage: 'Follow-up saved',
  });

  return (
    <FormScreen title="Next follow-up" subtitle={lead.name} editor={editor}>
      <FollowUpFields />
    </FormScreen>
  );
};

export default withLead(FollowUpFormScreen);
