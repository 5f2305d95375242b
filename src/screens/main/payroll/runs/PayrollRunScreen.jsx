import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import FigureRow from '../../../../components/FigureRow';
import ListRow from '../../../../components/ListRow';
import MenuSections from '../../../../components/MenuSections';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import StatusStepper from '../../../../components/StatusStepper';
import {useConfirm} from '../../../../hooks/useConfirm';
import {useIsInDetailPane} from '../../../../hooks/useDetailPane';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {deletePayrollRun, recalculatePayrollRun} from '../../../../redux/thunks/payroll';
import {showErrorToast} from '../../../../services/toasts';
import {formatDate, formatTimestamp} from '../../../../utils/dates';
import {toDecimal} from '../../../../utils/decimal';
import {formatNumber, formatRupees} from '../../../../utils/numberFormat';
import {RUN_STAGES, getRunStageIndex, isDraft} from '../../../../utils/payroll';
import RunPaymentsSection from '../payments/RunPaymentsSection';
import {withRun} from '../withRecord';
import DepositsDueSection from './DepositsDueSection';
import FinaliseSheet from './FinaliseSheet';
import ReviewSection from './ReviewSection';
import RunSheetsSection from './RunSheetsSection';
import RunTotalsCards from './RunTotalsCards';
import {useRunReview} from './useRunReview';

const STAGE_LABELS = RUN_STAGES.map(stage => stage.label);

const showRequestError = error => showErrorToast(error.message);

const PayrollRunScreen = ({navigation, run}) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasPermission = useSelector(selectPermissionCheck);
  const isInDetailPane = useIsInDetailPane();
  const reviewQuery = useRunReview(run);
  // The run as it was shown, so that a recalculation by someone else is not finalised unseen.
  const [runToFinalise, setRunToFinalise] = useState(null);
  const review = reviewQuery.data?.revision === run.revision ? reviewQuery.data : undefined;
  const canRecalculate = isDraft(run) && hasPermission('payroll.prepare', 'payroll.finalise');

  const handleRecalculate = () =>
    dispatch(recalculatePayrollRun(run)).then(reviewQuery.refetch, showRequestError);

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: `Delete the draft for ${run.name}?`,
      message: 'Its payslips and your changes to them are removed. Attendance is kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deletePayrollRun(run)).then(
        () => !isInDetailPane && navigation.goBack(),
        showRequestError,
      );
    }
  };

  const renderNextStep = () => {
    if (!isDraft(run)) {
      const canPay = hasPermission('payroll.pay') && toDecimal(run.paid_amount).lt(run.net);
      return (
        canPay && (
          <Button
            label="Record payment"
            onPress={() => navigation.push('SalaryPaymentForm', {runId: run.id})}
          />
        )
      );
    }
    if (review?.is_stale) {
      return (
        canRecalculate && <Button label="Recalculate" icon="refresh" onPress={handleRecalculate} />
      );
    }
    return (
      hasPermission('payroll.finalise') && (
        <Button label="Finalise" disabled={!review} onPress={() => setRunToFinalise(run)} />
      )
    );
  };

  const actions = [
    canRecalculate && {label: 'Recalculate', icon: 'refresh', onPress: handleRecalculate},
    isDraft(run) &&
      hasPermission('payroll.prepare') && {
        label: 'Delete draft',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: handleDelete,
      },
  ];
  const header = (
    <>
      <FigureRow
        figures={[
          {label: 'Net pay', value: formatRupees(run.net)},
          {label: 'Employees', value: formatNumber(run.employee_count)},
        ]}
        isOnDark
      />
      <StatusStepper steps={STAGE_LABELS} currentIndex={getRunStageIndex(run)} />
    </>
  );

  return (
    <Screen
      title={run.name}
      subtitle="Payroll"
      actions={<OverflowMenu actions={actions} />}
      header={header}
      footer={renderNextStep()}>
      <ScrollBody>
        <RecordSyncNotice recordId={run.id} />
        {review?.is_stale && (
          <Notice
            tone="warning"
            icon="refresh"
            message="Attendance, pay or rates have changed, so these figures are out of date."
          />
        )}
        {!isDraft(run) && (
          <Notice
            icon="lock-outline"
            message={`Locked, and in the books on ${formatDate(run.posted_on)}.`}
          />
        )}
        <RowGroup>
          <ListRow
            title="Payslips"
            subtitle={`Calculated: ${formatTimestamp(run.calculated_at)}`}
            icon="file-document-multiple-outline"
            iconTone="info"
            onPress={() => navigation.push('RunPayslips', {runId: run.id})}
          />
          <ListRow
            title="Salary register"
            icon="table-large"
            iconTone="info"
            onPress={() =>
              navigation.push('Report', {name: 'salary-register', filters: {month: run.month}})
            }
          />
        </RowGroup>
        {isDraft(run) && <ReviewSection run={run} query={reviewQuery} />}
        <RunPaymentsSection run={run} />
        {!isDraft(run) && <RunSheetsSection run={run} />}
        {!isDraft(run) && hasPermission('journal.create') && <DepositsDueSection />}
        <RunTotalsCards run={run} />
        <MenuSections
          menu="recordSections"
          entity="payroll_runs"
          refType="payroll_run"
          record={run}
        />
      </ScrollBody>
      {runToFinalise && (
        <FinaliseSheet
          run={runToFinalise}
          exceptions={reviewQuery.data?.exceptions ?? []}
          onClose={() => setRunToFinalise(null)}
        />
      )}
    </Screen>
  );
};

export default withRun(PayrollRunScreen);
