import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import Section from '../../../../components/Section';
import ChoiceField from '../../../../components/forms/ChoiceField';
import FormScreen from '../../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../../components/forms/RemoveRecordButton';
import TextField from '../../../../components/forms/TextField';
import {requireRecord} from '../../../../components/requireRecord';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {useStoreState} from '../../../../hooks/useStoreState';
import {createActivity, deleteActivity, updateActivity} from '../../../../redux/operations/leads';
import {selectActivity, selectLead} from '../../../../redux/selectors/leads';
import {ACTIVITY_TYPE_OPTIONS} from '../../../../utils/leads';
import {MAX_LENGTHS} from '../../../../utils/validation';
import FollowUpFields from '../followUps/FollowUpFields';
import {buildFollowUpValues, toFollowUpBody} from '../followUps/followUpFormValues';
import {withLead} from '../withLead';

const NEXT_FOLLOW_UP_DAY_COUNT = 3;

const ActivityFields = () => {
  const isNote = useWatch({name: 'type'}) === 'note';
  return (
    <>
      <ChoiceField
        name="type"
        label="Kind of activity"
        options={ACTIVITY_TYPE_OPTIONS}
        isLabelHidden
      />
      <TextField
        name="note"
        label="What happened"
        maxLength={MAX_LENGTHS.longText}
        isRequired={isNote}
        multiline
      />
    </>
  );
};

/** Logs an activity, edits `activityId`, or completes the follow-up that is due at `followUpAt`. */
const ActivityFormScreen = ({route, lead}) => {
  const {activityId, followUpAt, editedOperationId} = route.params;
  const state = useStoreState(editedOperationId);
  const activity = selectActivity(state, activityId);
  // An activity that does not complete the pending follow-up must not replace it.
  const [offersFollowUp] = useState(
    () => !activityId && Boolean(followUpAt || !selectLead(state, lead.id).next_follow_up),
  );

  const editor = useRecordForm({
    record: activity,
    toFormValues: record => ({
      type: record?.type ?? (followUpAt ? lead.follow_up_type : 'call'),
      note: record?.note ?? '',
      ...buildFollowUpValues(offersFollowUp && !lead.closed_at ? NEXT_FOLLOW_UP_DAY_COUNT : null),
    }),
    toBody: values => ({
      type: values.type,
      note: values.note.trim(),
      follow_up_at: followUpAt,
      ...toFollowUpBody(values),
    }),
    buildCreate: body => createActivity(state, lead, body),
    buildUpdate: (record, body) => updateActivity(lead, record, body),
    successMessage: followUpAt ? 'Follow-up done' : 'Activity saved',
  });

  const newTitle = followUpAt ? 'Finish follow-up' : 'Log activity';
  const removeButton = activity && (
    <RemoveRecordButton
      label="Remove activity"
      title="Remove this activity?"
      message="It leaves the lead's timeline."
      editor={editor}
      buildOperation={() => deleteActivity(lead, activity)}
    />
  );

  return (
    <FormScreen
      title={activity ? 'Edit activity' : newTitle}
      subtitle={lead.name}
      actions={removeButton}
      editor={editor}>
      <ActivityFields />
      {offersFollowUp && (
        <Section title="Next follow-up">
          <FollowUpFields />
        </Section>
      )}
    </FormScreen>
  );
};

export default requireRecord(withLead(ActivityFormScreen), {
  title: 'Edit activity',
  idParam: 'activityId',
  selectRecord: selectActivity,
});
