import {useState} from 'react';
import {useSelector} from 'react-redux';
import FigureRow from '../../../../components/FigureRow';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {usePermission} from '../../../../hooks/usePermission';
import {selectHasEveryBranch} from '../../../../redux/selectors/company';
import {selectPayrollRuns} from '../../../../redux/selectors/payroll';
import {sumDecimals, toDecimal} from '../../../../utils/decimal';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import {RUN_STAGES, getRunStageIndex, isDraft, sumNetPay} from '../../../../utils/payroll';
import NewRunSheet from './NewRunSheet';
import PayrollRunScreen from './PayrollRunScreen';

const NO_RUNS = {
  icon: 'cash-multiple',
  title: 'No payroll yet',
  message: 'Work out a month’s salaries from attendance and leave.',
};

const NOT_EVERY_BRANCH = {
  icon: 'source-branch',
  title: 'Payroll covers every branch',
  message: 'The salary register in Reports has the payslips of your own branches.',
};

const listFigures = runs => {
  const unpaidAmounts = runs
    .filter(run => !isDraft(run))
    .map(run => toDecimal(run.net).minus(run.paid_amount));
  return [
    {label: 'In draft', value: formatRupees(sumNetPay(runs.filter(isDraft)))},
    {label: 'Finalised, to pay', value: formatRupees(sumDecimals(unpaidAmounts))},
  ];
};

const PayrollListScreen = () => {
  const runs = useSelector(selectPayrollRuns);
  const hasEveryBranch = useSelector(selectHasEveryBranch);
  const canPrepare = usePermission('payroll.prepare') && hasEveryBranch;
  const {paneParams, openDetail} = useDetailPane('PayrollRun');
  const [isCreating, setIsCreating] = useState(false);

  const renderRow = run => {
    const badge = RUN_STAGES[getRunStageIndex(run)];
    return (
      <RecordRow
        recordId={run.id}
        title={run.name}
        subtitle={formatCount(run.employee_count, 'employee')}
        icon="cash-multiple"
        iconTone={badge.tone}
        value={formatRupees(run.net)}
        badge={badge}
        isSelected={run.id === paneParams?.runId}
        onPress={() => openDetail({runId: run.id})}
      />
    );
  };

  return (
    <Screen
      title="Payroll"
      subtitle="Net pay, month by month"
      actions={<SyncBadge />}
      header={runs.length > 0 && <FigureRow figures={listFigures(runs)} isOnDark />}
      isWide>
      <ListDetailLayout
        detailScreen={PayrollRunScreen}
        paneParams={paneParams}
        isEmpty={runs.length === 0}>
        <RecordList
          records={runs}
          renderRow={renderRow}
          empty={hasEveryBranch ? NO_RUNS : NOT_EVERY_BRANCH}
          createLabel="New payroll"
          onCreate={canPrepare ? () => setIsCreating(true) : undefined}
        />
      </ListDetailLayout>
      {isCreating && (
        <NewRunSheet
          runs={runs}
          onCreated={run => openDetail({runId: run.id})}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
};

export default PayrollListScreen;
