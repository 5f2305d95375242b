import {useNavigation} from '@react-navigation/native';
import {useSelector, useStore} from 'react-redux';
import IconButton from '../../../../components/IconButton';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import Stack from '../../../../components/Stack';
import {useConfirmedSave} from '../../../../hooks/useConfirmedSave';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {usePermission} from '../../../../hooks/usePermission';
import {removeAllocation} from '../../../../redux/operations/allocations';
import {selectOpenAmount, selectPartyOpenAmounts} from '../../../../redux/selectors/openAmounts';
import {selectRecordAllocations} from '../../../../redux/selectors/payments';
import {formatRelativeDate} from '../../../../utils/dates';
import {formatMoney} from '../../../../utils/numberFormat';
import {isDebt} from '../../../../utils/openAmounts';
import {joinDetails} from '../../../../utils/text';

const AllocationRow = ({allocation, recordId}) => {
  const store = useStore();
  const confirmAndSave = useConfirmedSave();
  const getOpener = useRecordOpener();
  const canAllocate = usePermission('payment.create');
  const side = allocation.source_id === recordId ? 'target' : 'source';
  const counterpart = useSelector(state => selectOpenAmount(state, allocation[`${side}_id`]));
  const number = counterpart?.number ?? allocation[`${side}_number`];

  const handleRemove = () =>
    confirmAndSave({
      title: 'Remove this allocation?',
      message: `${formatMoney(allocation.amount)} is outstanding again, and can be allocated afresh. The party's balance does not change.`,
      confirmLabel: 'Remove',
      buildOperation: () => removeAllocation(store.getState(), allocation),
      successMessage: 'Allocation removed',
    });

  return (
    <Stack isRow gap="none">
      <Stack isFlexible>
        <ListRow
          title={number}
          subtitle={
            counterpart && joinDetails(counterpart.label, formatRelativeDate(counterpart.date))
          }
          value={formatMoney(allocation.amount)}
          onPress={getOpener(counterpart?.ref_type, counterpart?.ref_id)}
        />
      </Stack>
      {canAllocate && (
        <IconButton
          icon="link-variant-off"
          label={`Remove allocation ${number}`}
          color="secondaryText"
          onPress={handleRemove}
        />
      )}
    </Stack>
  );
};

/** Offers the party's oldest advance or note on a debt, and the party's debts on a credit. */
const AllocationPrompt = ({openAmount}) => {
  const navigation = useNavigation();
  const counterpart = useSelector(state => selectPartyOpenAmounts(state, openAmount.party_id)).find(
    ({sign}) => sign !== openAmount.sign,
  );
  if (!counterpart) {
    return null;
  }

  const [message, params] = isDebt(openAmount)
    ? [
        `${counterpart.number} has ${formatMoney(counterpart.outstanding)} open. Set it against this.`,
        {sourceId: counterpart.id, targetId: openAmount.id},
      ]
    : [
        `Set the remaining ${formatMoney(openAmount.outstanding)} against what is outstanding.`,
        {sourceId: openAmount.id},
      ];

  return (
    <Notice
      tone="info"
      icon="link-variant"
      message={message}
      onPress={() => navigation.push('AllocationForm', params)}
    />
  );
};

/** The allocations of a document, payment, expense or journal line. */
const AllocationSection = ({recordId}) => {
  const openAmount = useSelector(state => selectOpenAmount(state, recordId));
  const allocations = useSelector(state => selectRecordAllocations(state, recordId));
  const canAllocate = usePermission('payment.create');

  return (
    <>
      {canAllocate && openAmount?.outstanding.gt(0) && <AllocationPrompt openAmount={openAmount} />}
      {allocations.length > 0 && (
        <Section title={openAmount && isDebt(openAmount) ? 'Settled by' : 'Set against'}>
          <RowGroup>
            {allocations.map(allocation => (
              <AllocationRow key={allocation.id} allocation={allocation} recordId={recordId} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
};

export default AllocationSection;
