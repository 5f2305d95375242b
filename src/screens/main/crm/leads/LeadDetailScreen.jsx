import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import FigureRow from '../../../../components/FigureRow';
import MenuSections from '../../../../components/MenuSections';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import StatusStepper from '../../../../components/StatusStepper';
import {useConfirmedSave} from '../../../../hooks/useConfirmedSave';
import {useIsInDetailPane} from '../../../../hooks/useDetailPane';
import {usePermission} from '../../../../hooks/usePermission';
import {deleteLead} from '../../../../redux/operations/leads';
import {selectLeadDocuments} from '../../../../redux/selectors/leads';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {LEAD_STAGES, OPEN_STAGES} from '../../../../utils/leads';
import {formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import FollowUpCard from '../followUps/FollowUpCard';
import {useLeadMover} from '../useLeadMover';
import {withLead} from '../withLead';
import LeadFactCards from './LeadFactCards';
import {useLeadConversion} from './useLeadConversion';

const STEP_STAGES = [...OPEN_STAGES, 'won'];
const STEP_LABELS = STEP_STAGES.map(stage => LEAD_STAGES[stage].label);

const isPendingQuotation = ({kind, status}) =>
  kind === 'QUOTE' && status !== 'done' && status !== 'cancelled';

const LeadHeader = ({lead: {stage, value, closed_at, expected_close}}) => {
  const dateFigure = closed_at
    ? {label: `${LEAD_STAGES[stage].label} on`, value: formatDate(getBusinessDate(closed_at))}
    : expected_close && {label: 'Expected close', value: formatDate(expected_close)};

  return (
    <>
      <FigureRow figures={[{label: 'Value', value: formatRupees(value)}, dateFigure]} isOnDark />
      {stage !== 'lost' && (
        <StatusStepper steps={STEP_LABELS} currentIndex={STEP_STAGES.indexOf(stage)} />
      )}
    </>
  );
};

const LeadDetailScreen = ({navigation, lead}) => {
  const leadId = lead.id;
  const documents = useSelector(state => selectLeadDocuments(state, leadId));
  const canUpdateLead = usePermission('lead.update');
  const canDeleteLead = usePermission('lead.delete') && !lead.order_id && documents.length === 0;
  const isInDetailPane = useIsInDetailPane();
  const confirmAndSave = useConfirmedSave();
  const mover = useLeadMover();
  const {convertToCustomer, createQuotation, sheetElement} = useLeadConversion(lead);
  const quotation = documents.find(isPendingQuotation);

  const getFormOpener = screen =>
    canUpdateLead ? () => navigation.push(screen, {leadId}) : undefined;

  const handleDelete = async () => {
    const isDeleted = await confirmAndSave({
      title: `Remove ${lead.name}?`,
      message: 'Its timeline and follow-up are removed too. To keep them, mark it as lost.',
      confirmLabel: 'Remove',
      isDestructive: true,
      buildOperation: () => deleteLead(lead),
      successMessage: 'Removed',
    });
    if (isDeleted && !isInDetailPane) {
      navigation.goBack();
    }
  };

  const menuActions = [
    {label: 'Edit lead', icon: 'pencil-outline', onPress: getFormOpener('LeadForm')},
    {
      label: 'Move to a stage',
      icon: 'swap-horizontal',
      onPress: canUpdateLead && !lead.order_id && (() => mover.openStageMenu(lead)),
    },
    {label: 'Plan a follow-up', icon: 'phone-clock', onPress: getFormOpener('FollowUpForm')},
    {label: 'Add as a customer', icon: 'domain', onPress: convertToCustomer},
    {label: 'New quotation', icon: 'file-send-outline', onPress: createQuotation},
    {
      label: 'Remove lead',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: canDeleteLead && handleDelete,
    },
  ];
  const quotationButton = quotation
    ? {
        label: 'Open quotation',
        onPress: () => navigation.push('DocumentDetail', {documentId: quotation.id}),
      }
    : {label: 'Make quotation', onPress: createQuotation};
  const buttons = [
    {label: 'Log activity', variant: 'secondary', onPress: getFormOpener('ActivityForm')},
    ...(lead.order_id || lead.stage === 'lost' ? [] : [quotationButton]),
  ].filter(button => button.onPress);

  return (
    <Screen
      title={lead.name}
      subtitle={joinDetails(lead.requirement, lead.city) || 'Lead'}
      actions={<OverflowMenu actions={menuActions.filter(action => action.onPress)} />}
      header={<LeadHeader lead={lead} />}
      footer={
        buttons.length > 0 && (
          <Columns>
            {buttons.map(button => (
              <Button key={button.label} {...button} />
            ))}
          </Columns>
        )
      }>
      <ScrollBody>
        <RecordSyncNotice recordId={leadId} />
        {lead.stage === 'lost' && (
          <Notice tone="danger" icon="close-circle-outline" message={`Lost: ${lead.lost_reason}`} />
        )}
        {lead.next_follow_up && <FollowUpCard lead={lead} />}
        {!lead.next_follow_up && !lead.closed_at && (
          <Notice
            tone="warning"
            icon="phone-clock"
            message="No follow-up is planned."
            onPress={getFormOpener('FollowUpForm')}
          />
        )}
        <LeadFactCards lead={lead} documents={documents} />
        <MenuSections menu="recordSections" entity="leads" refType="lead" record={lead} />
      </ScrollBody>
      {mover.sheetElement}
      {sheetElement}
    </Screen>
  );
};

export default withLead(LeadDetailScreen);
