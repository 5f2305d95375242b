import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ProgressLine from '../../../components/ProgressLine';
import RowGroup from '../../../components/RowGroup';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectUserBranches} from '../../../redux/selectors/company';
import {selectJournals} from '../../../redux/selectors/journals';
import {calculateFraction, clampToZero} from '../../../utils/decimal';
import {formatMoney} from '../../../utils/numberFormat';
import ProblemsNotice from './ProblemsNotice';
import {buildPaymentLines, sumSetOffField} from './setOff';

const REGISTERS = [
  {name: 'gst-sales-register', title: 'Sales register', icon: 'book-arrow-up-outline'},
  {name: 'gst-purchase-register', title: 'Purchase register', icon: 'book-arrow-down-outline'},
  {name: 'gst-hsn-register', title: 'HSN register', icon: 'format-list-numbered'},
  {name: 'gst-documents-issued', title: 'Documents issued', icon: 'counter'},
];

const SummarySection = ({summary, periodLabel, problemsQuery, onOpenReport, onOpenProblems}) => {
  const navigation = useNavigation();
  const canCreateJournal = usePermission('journal.create');
  const branch = useSelector(selectUserBranches).find(({gstin}) => gstin === summary.gstin);
  const getOpener = useRecordOpener();
  const narration = `GST for ${periodLabel}, ${summary.gstin}`;
  const journal = useSelector(selectJournals).find(
    entry => entry.status === 'posted' && entry.narration.includes(narration),
  );
  const liability = sumSetOffField(summary, 'liability');
  const reverseCharge = sumSetOffField(summary, 'reverse_charge');
  const usedCredit = sumSetOffField(summary, 'used_credit');
  const hasPayment = [liability, reverseCharge, usedCredit].some(amount => !amount.eq(0));

  const handleRecordPayment = () =>
    navigation.navigate('JournalForm', {
      initialValues: {
        ...(branch && {branch_id: branch.id}),
        narration,
        lines: buildPaymentLines(summary),
      },
    });

  return (
    <ScrollBody>
      <ProblemsNotice query={problemsQuery} onPress={onOpenProblems} />
      <Card title="Tax for the period">
        <DetailLine label="Tax on sales" value={formatMoney(liability)} />
        <DetailLine label="Reverse charge" value={formatMoney(reverseCharge)} />
        <DetailLine label="Credit set off" value={formatMoney(usedCredit.neg())} />
        <Divider isInset={false} />
        <DetailLine isTotal label="Cash payable" value={formatMoney(summary.cash_payable)} />
        {hasPayment && (
          <ProgressLine
            label="Covered by credit"
            fraction={calculateFraction(clampToZero(usedCredit), liability.plus(reverseCharge))}
          />
        )}
        {journal && (
          <Notice
            tone="success"
            icon="check"
            message="The set-off and payment are recorded."
            onPress={getOpener('journal', journal.id)}
          />
        )}
        {hasPayment && canCreateJournal && !journal && (
          <Button
            variant="secondary"
            label="Record set-off and payment"
            onPress={handleRecordPayment}
          />
        )}
      </Card>
      <Section title="Registers">
        <RowGroup>
          {REGISTERS.map(({name, ...row}) => (
            <ListRow key={name} {...row} onPress={() => onOpenReport(name)} />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
};

export default SummarySection;
