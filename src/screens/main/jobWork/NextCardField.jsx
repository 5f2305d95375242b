import {useState} from 'react';
import Button from '../../../components/Button';
import ChosenValueFrame from '../../../components/forms/ChosenValueFrame';
import {useField} from '../../../components/forms/useField';
import PickerSheet from '../../../components/pickers/PickerSheet';
import {useCreateInPlace} from '../../../hooks/useCreateInPlace';
import {usePermission} from '../../../hooks/usePermission';
import {selectJobCard, selectOrderJobCards} from '../../../redux/selectors/jobCards';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {describeCard, isCardOpen, isOutward, searchJobCards} from '../../../utils/jobCards';
import JobCardRow from './JobCardRow';
import {buildOrderCardValues, canAddJobCard} from './orderCardValues';

/** A work order's material can go on only to a later subcontracted operation of that order. */
const findNextCardValues = (state, card) => {
  if (!card.work_order_id) {
    return {location_id: card.location_id, goods_type: card.goods_type};
  }
  const order = selectWorkOrder(state, card.work_order_id);
  const nextOperation = order?.operations
    .slice(order.operations.findIndex(({id}) => id === card.operation_id) + 1)
    .find(operation => canAddJobCard(order, operation));
  return nextOperation && buildOrderCardValues(order, nextOperation);
};

/** Edits `next_job_card_id`: the open card that takes the accepted quantity of `card`. */
const NextCardField = ({state, card}) => {
  const candidates = selectOrderJobCards(state, card.work_order_id).filter(
    other =>
      other.id !== card.id &&
      other.branch_id === card.branch_id &&
      isOutward(other) &&
      isCardOpen(other),
  );
  const field = useField({
    name: 'next_job_card_id',
    isRequired: true,
    requiredMessage: 'Choose the next job card.',
    validate: id =>
      candidates.some(other => other.id === id)
        ? undefined
        : "Choose a job worker's open card in this branch.",
  });
  const [isOpen, setIsOpen] = useState(false);
  const canCreateCard = usePermission('job_card.create');
  const nextCard = selectJobCard(state, field.value);
  const initialValues = findNextCardValues(state, card);

  const handleSelect = ({id}) => {
    setIsOpen(false);
    field.onChange(id);
  };
  const openCardForm = useCreateInPlace('JobCardForm', selectJobCard, handleSelect);

  const handleCreate = () => {
    setIsOpen(false);
    openCardForm({initialValues});
  };

  const renderFooter = () =>
    canCreateCard &&
    initialValues && (
      <Button variant="secondary" icon="plus" label="New job card" onPress={handleCreate} />
    );

  return (
    <>
      <ChosenValueFrame
        label="Next job card"
        hint="The accepted quantity goes there, with its cost so far"
        error={field.error}
        text={nextCard && describeCard(nextCard)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Send on to"
          records={candidates}
          search={searchJobCards}
          searchPlaceholder="Job worker or process"
          renderRow={other => <JobCardRow card={other} onPress={() => handleSelect(other)} />}
          renderFooter={renderFooter}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default NextCardField;
