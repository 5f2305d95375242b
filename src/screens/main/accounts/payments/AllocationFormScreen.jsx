import {useSelector} from 'react-redux';
import EmptyState from '../../../../components/EmptyState';
import FigureRow from '../../../../components/FigureRow';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Screen from '../../../../components/Screen';
import FormScreen from '../../../../components/forms/FormScreen';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {allocateOpenAmount} from '../../../../redux/operations/allocations';
import {selectOpenAmount, selectPartyOpenAmounts} from '../../../../redux/selectors/openAmounts';
import {selectParty} from '../../../../redux/selectors/parties';
import {selectPayment} from '../../../../redux/selectors/payments';
import {selectBaseState} from '../../../../redux/selectors/queue';
import {showErrorToast} from '../../../../services/toasts';
import {toDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {planAllocations} from '../../../../utils/openAmounts';
import {joinDetails} from '../../../../utils/text';
import AllocationFields from './AllocationFields';

const FULLY_ALLOCATED = {
  title: 'Nothing is left to allocate',
  message: 'All of it is already set against invoices or bills.',
};
const NO_TARGETS = {
  title: 'Nothing is outstanding',
  message: "Allocate this after the party's next invoice or bill.",
};

/** Applies an advance, a note or a journal line. The route may preselect `targetId`. */
const AllocationFormScreen = ({route}) => {
  const {sourceId, targetId, editedOperationId} = route.params;
  const getBaseState = state => selectBaseState(state, editedOperationId);
  const source = useSelector(state => selectOpenAmount(getBaseState(state), sourceId));
  const payment = useSelector(state => selectPayment(getBaseState(state), sourceId));
  const party = useSelector(state => selectParty(state, source?.party_id));
  const openAmounts = useSelector(state => selectPartyOpenAmounts(getBaseState(state), party?.id));
  const targets = openAmounts.filter(openAmount => openAmount.sign !== source.sign);

  const buildOperation = values => {
    const allocations = planAllocations(source.outstanding, targets, values);
    if (allocations.length === 0) {
      showErrorToast('Choose what to set it against.');
      return undefined;
    }
    return allocateOpenAmount(source, payment, allocations);
  };

  const editor = useOperationForm({
    getDefaultValues: () => ({
      allocation_mode: targetId ? 'manual' : 'oldest_first',
      allocations: targetId ? [{target_id: targetId, amount: ''}] : [],
    }),
    buildOperation,
    successMessage: 'Allocation saved',
  });

  if (!source) {
    return <MissingRecordScreen title="Allocate" recordId={sourceId} />;
  }
  const screenProps = {
    title: `Allocate ${source.label.toLowerCase()}`,
    subtitle: joinDetails(source.number, party?.name),
    header: (
      <FigureRow
        figures={[{label: 'To allocate', value: formatMoney(source.outstanding)}]}
        isOnDark
      />
    ),
  };
  const isFullyAllocated = toDecimal(source.outstanding).eq(0);
  if (isFullyAllocated || targets.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState icon="check-all" {...(isFullyAllocated ? FULLY_ALLOCATED : NO_TARGETS)} />
      </Screen>
    );
  }
  return (
    <FormScreen {...screenProps} editor={editor} saveLabel="Save allocation">
      <AllocationFields targets={targets} availableAmount={source.outstanding} />
    </FormScreen>
  );
};

export default AllocationFormScreen;
