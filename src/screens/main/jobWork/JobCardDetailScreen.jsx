import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import MenuSections from '../../../components/MenuSections';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StatusStepper from '../../../components/StatusStepper';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectLocation} from '../../../redux/selectors/company';
import {chartColors} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {calculateFraction} from '../../../utils/decimal';
import {
  GOODS_TYPE_LABELS,
  findDueBadge,
  findExpiringLine,
  formatJobNumber,
  getDirectionTerms,
  listItemBalances,
} from '../../../utils/jobCards';
import {formatQuantity} from '../../../utils/numberFormat';
import {PARTY_TYPE_LABELS} from '../../../utils/parties';
import {joinDetails} from '../../../utils/text';
import JobAmountsCard from './JobAmountsCard';
import JobCardLoader from './JobCardLoader';
import TimelineSection from './TimelineSection';
import {useJobCardActions} from './useJobCardActions';

const STEP_STATUSES = ['open', 'material_sent', 'partly_received', 'completed'];

const CardNotices = ({card}) => {
  const dueBadge = findDueBadge(card);
  const expiringLine = findExpiringLine(card);
  return (
    <>
      <RecordSyncNotice recordId={card.id} />
      {card.status === 'cancelled' && (
        <Notice icon="close-circle-outline" message="This job card is cancelled." />
      )}
      {card.status === 'open' && (
        <Notice tone="info" icon="information-outline" message="No material has moved yet." />
      )}
      {dueBadge && (
        <Notice
          tone={dueBadge.tone}
          icon="clock-alert-outline"
          message={joinDetails(dueBadge.label, formatDate(card.due_date))}
        />
      )}
      {expiringLine && (
        <Notice
          tone="danger"
          icon="timer-sand"
          message={`Under GST, ${expiringLine.item_name} that is not back by ${formatDate(expiringLine.return_by)} counts as sold to the job worker.`}
        />
      )}
    </>
  );
};

const ItemBalanceCard = ({card, balance}) => {
  const {name, uom, materialQty, returnedQty, lossQty, outstandingQty} = balance;
  const terms = getDirectionTerms(card);
  const segments = [
    {fraction: calculateFraction(returnedQty, materialQty), color: chartColors.green},
    {fraction: calculateFraction(lossQty, materialQty), color: chartColors.red},
  ];
  return (
    <Card title={name}>
      <SegmentedBar segments={segments} />
      <FigureRow
        figures={[
          {label: terms.materialLabel, value: formatQuantity(materialQty, uom)},
          {label: terms.returnLabel, value: formatQuantity(returnedQty, uom)},
          lossQty.gt(0) && {label: 'Lost', value: formatQuantity(lossQty, uom)},
          {label: terms.balanceLabel, value: formatQuantity(outstandingQty, uom)},
        ]}
      />
    </Card>
  );
};

const RelatedRecords = ({card}) => {
  const getOpener = useRecordOpener();
  return (
    <RowGroup>
      <ListRow
        icon="domain"
        title={card.party_name}
        subtitle={PARTY_TYPE_LABELS[getDirectionTerms(card).partyType]}
        onPress={getOpener('party', card.party_id)}
      />
      {card.work_order_id && (
        <ListRow
          icon="factory"
          title="Work order"
          subtitle={card.work_order_number}
          onPress={getOpener('work_order', card.work_order_id)}
        />
      )}
    </RowGroup>
  );
};

const JobCardDetail = ({state, card}) => {
  const {footerActions, overflowActions, sheetElement} = useJobCardActions(state, card);
  const stepIndex = STEP_STATUSES.indexOf(card.status);
  const steps = ['Open', getDirectionTerms(card).materialLabel, 'Partly done', 'Completed'];
  const nextStep = footerActions.at(-1);

  const footer = nextStep && (
    <Columns gap="sm">
      {footerActions.map(({label, onPress}) => (
        <Button
          key={label}
          variant={label === nextStep.label ? 'primary' : 'secondary'}
          label={label}
          onPress={onPress}
        />
      ))}
    </Columns>
  );

  return (
    <Screen
      title={card.process}
      subtitle={joinDetails(formatJobNumber(card), card.party_name)}
      actions={<OverflowMenu actions={overflowActions} />}
      header={stepIndex >= 0 && <StatusStepper steps={steps} currentIndex={stepIndex} />}
      footer={footer}>
      <ScrollBody>
        <CardNotices card={card} />
        {listItemBalances(card).map(balance => (
          <ItemBalanceCard key={balance.itemId} card={card} balance={balance} />
        ))}
        <JobAmountsCard state={state} card={card} />
        <TimelineSection state={state} card={card} />
        <RelatedRecords card={card} />
        <Card title="Details">
          <DetailLine label="Due" value={card.due_date && formatDate(card.due_date)} />
          <DetailLine label="Location" value={selectLocation(state, card.location_id)?.name} />
          <DetailLine label="Type of goods" value={GOODS_TYPE_LABELS[card.goods_type]} />
          <DetailLine label="SAC" value={card.hsn} />
          <DetailLine label="Notes" value={card.notes} />
        </Card>
        <MenuSections menu="recordSections" entity="job_cards" refType="job_card" record={card} />
      </ScrollBody>
      {sheetElement}
    </Screen>
  );
};

const JobCardDetailScreen = ({route}) => (
  <JobCardLoader route={route}>
    {(card, state) => <JobCardDetail state={state} card={card} />}
  </JobCardLoader>
);

export default JobCardDetailScreen;
