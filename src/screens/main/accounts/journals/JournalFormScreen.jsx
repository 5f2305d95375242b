import {useFieldArray, useWatch} from 'react-hook-form';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import FigureRow from '../../../../components/FigureRow';
import IconButton from '../../../../components/IconButton';
import Notice from '../../../../components/Notice';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import PartyField from '../../../../components/pickers/PartyField';
import {createJournal} from '../../../../redux/operations/journals';
import {showErrorToast} from '../../../../services/toasts';
import {PARTY_TYPES_BY_ACCOUNT, isJournalAccount} from '../../../../utils/accounts';
import {parseDecimal, sumDecimals, toFieldText} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {MAX_LINE_COUNT} from '../../../../utils/validation';
import AccountField from '../AccountField';
import BranchAndNoteFields from '../vouchers/BranchAndNoteFields';
import PostingDateField from '../vouchers/PostingDateField';
import {useVoucherForm} from '../vouchers/useVoucherForm';
import {buildJournalLine, buildJournalLineValues, SIDE_OPTIONS} from './journalLines';

const MIN_LINE_COUNT = 2;

const sumSide = (lines, side) =>
  sumDecimals(lines.filter(line => line.side === side).map(line => parseDecimal(line.amount)));

const calculateDifference = lines => sumSide(lines, 'debit').minus(sumSide(lines, 'credit'));

const describeDifference = difference =>
  `Debits and credits differ by ${formatMoney(difference.abs())}.`;

const buildOperation = ({lines}, voucherBody) => {
  const difference = calculateDifference(lines);
  if (!difference.eq(0)) {
    showErrorToast(describeDifference(difference));
    return undefined;
  }
  return createJournal({...voucherBody, kind: 'general', lines: lines.map(buildJournalLine)});
};

const LineCard = ({index, onRemove}) => {
  const name = `lines.${index}`;
  const partyType = PARTY_TYPES_BY_ACCOUNT[useWatch({name: `${name}.account`})];

  return (
    <Card
      title={`Line ${index + 1}`}
      accessory={
        onRemove && (
          <IconButton icon="close" label={`Remove line ${index + 1}`} onPress={onRemove} />
        )
      }>
      <AccountField name={`${name}.account`} label="Account" isAllowed={isJournalAccount} />
      {partyType && <PartyField name={`${name}.party_id`} type={partyType} isRequired />}
      <Columns>
        <SelectField name={`${name}.side`} label="Dr or Cr" options={SIDE_OPTIONS} />
        <DecimalField name={`${name}.amount`} label="Amount" format="money" isPositive isRequired />
      </Columns>
    </Card>
  );
};

const LineFields = () => {
  const {fields, append, remove} = useFieldArray({name: 'lines', keyName: 'fieldKey'});
  const difference = calculateDifference(useWatch({name: 'lines'}));
  const isBalanced = difference.eq(0);

  const handleAdd = () =>
    append(
      buildJournalLineValues({
        side: difference.gt(0) ? 'credit' : 'debit',
        amount: isBalanced ? '' : toFieldText(difference.abs()),
      }),
    );

  return (
    <>
      {fields.map(({fieldKey}, index) => (
        <LineCard
          key={fieldKey}
          index={index}
          onRemove={fields.length > MIN_LINE_COUNT ? () => remove(index) : undefined}
        />
      ))}
      {!isBalanced && (
        <Notice tone="warning" icon="scale-unbalanced" message={describeDifference(difference)} />
      )}
      {fields.length < MAX_LINE_COUNT && (
        <Button variant="secondary" icon="plus" label="Add a line" onPress={handleAdd} />
      )}
    </>
  );
};

const TotalFigures = () => {
  const lines = useWatch({name: 'lines'});
  const figures = SIDE_OPTIONS.map(({value, label}) => ({
    label,
    value: formatMoney(sumSide(lines, value)),
  }));

  return <FigureRow figures={figures} isOnDark />;
};

const JournalFormScreen = () => {
  const editor = useVoucherForm({
    refType: 'journal',
    getDefaultValues: () => ({
      lines: ['debit', 'credit'].map(side => buildJournalLineValues({side})),
    }),
    buildOperation,
    successMessage: 'Journal saved',
  });

  return (
    <FormScreen
      title="New journal"
      header={<TotalFigures />}
      editor={editor}
      saveLabel="Save journal">
      <Columns>
        <PostingDateField />
        <TextField name="reference" label="Reference" />
      </Columns>
      <LineFields />
      <BranchAndNoteFields />
    </FormScreen>
  );
};

export default JournalFormScreen;
