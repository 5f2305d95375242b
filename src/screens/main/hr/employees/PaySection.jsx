import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import Sheet from '../../../../components/Sheet';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import {usePermission} from '../../../../hooks/usePermission';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {deletePayRevision} from '../../../../redux/operations/employees';
import {selectPayRevisions} from '../../../../redux/selectors/employees';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {sumDecimals} from '../../../../utils/decimal';
import {PAY_UNITS} from '../../../../utils/hr';
import {formatMoney, formatNumber, formatRate} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const describeTotal = ({components, pay_basis}) =>
  `${formatRate(sumDecimals(components.map(component => component.amount)))} ${PAY_UNITS[pay_basis]}`;

const describeOvertime = revision =>
  ({
    none: 'Not paid',
    multiple: `${formatNumber(revision.overtime_multiplier)} × the hourly rate`,
    fixed_rate: `${formatRate(revision.overtime_hourly_rate)} an hour`,
  })[revision.overtime_rule];

const PayLines = ({employee, revision}) => (
  <>
    {revision.components.map(({name, amount, is_pf_wage, is_esi_wage}, index) => (
      <DetailLine
        key={index}
        label={joinDetails(
          name,
          employee.pf && is_pf_wage && 'PF',
          employee.esi && is_esi_wage && 'ESI',
        )}
        value={formatMoney(amount)}
      />
    ))}
    <DetailLine label="Overtime" value={describeOvertime(revision)} />
  </>
);

/** The pay in force, and the list of revisions. */
const PaySection = ({employee}) => {
  const navigation = useNavigation();
  const revisions = useSelector(state => selectPayRevisions(state, employee.id));
  const canManage = usePermission('employee.manage');
  const saveOperation = useSaveOperation();
  const [openRevision, setOpenRevision] = useState(null);
  const current =
    revisions.find(revision => revision.effective_from <= getBusinessDate()) ?? revisions.at(-1);
  const canRemove = canManage && openRevision?.id !== revisions.at(-1)?.id;

  const handleRevise = () => navigation.push('PayRevisionForm', {employeeId: employee.id});

  const handleRemove = async () => {
    await saveOperation(deletePayRevision(employee, openRevision), 'Revision removed');
    setOpenRevision(null);
  };

  return (
    <Section title="Pay" actionLabel="Revise pay" onAction={canManage ? handleRevise : undefined}>
      {current && (
        <Card
          title={describeTotal(current)}
          accessory={<StatusBadge label="Current" tone="success" />}>
          <PayLines employee={employee} revision={current} />
        </Card>
      )}
      {revisions.length > 1 && (
        <RowGroup>
          {revisions.map(revision => (
            <ListRow
              key={revision.id}
              icon="history"
              title={`From ${formatDate(revision.effective_from)}`}
              subtitle={describeTotal(revision)}
              onPress={() => setOpenRevision(revision)}
            />
          ))}
        </RowGroup>
      )}
      {openRevision && (
        <Sheet
          title={`Pay from ${formatDate(openRevision.effective_from)}`}
          footer={
            canRemove && (
              <Button variant="danger" label="Remove this revision" onPress={handleRemove} />
            )
          }
          onClose={() => setOpenRevision(null)}>
          <Card title={describeTotal(openRevision)}>
            <PayLines employee={employee} revision={openRevision} />
          </Card>
          {canRemove && <Text variant="caption">If you remove it, the earlier pay continues.</Text>}
        </Sheet>
      )}
    </Section>
  );
};

export default PaySection;
