import {useState} from 'react';
import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import FigureRow from '../../../../components/FigureRow';
import MenuSections from '../../../../components/MenuSections';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import {selectBranch} from '../../../../redux/selectors/company';
import {formatVoucherNumber, isReversed} from '../../../../utils/accounts';
import {formatDate} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';
import ReversalSheet from './ReversalSheet';

/**
 * The detail screen of a journal, payment, expense or TDS deposit. `details` are DetailLines for
 * the last card. `reversal` is the action's `label` and ReversalSheet's props, if the user may.
 */
const VoucherDetailLayout = ({
  voucher,
  entity,
  refType,
  title,
  figures,
  details,
  referenceLabel = 'Reference',
  reversal,
  footer,
  children,
}) => {
  const branch = useSelector(state => selectBranch(state, voucher.branch_id));
  const [isReversing, setIsReversing] = useState(false);
  const reverseAction = reversal &&
    !isReversed(voucher) && {
      label: reversal.label,
      icon: 'undo',
      isDestructive: true,
      onPress: () => setIsReversing(true),
    };

  return (
    <Screen
      title={title}
      subtitle={joinDetails(formatVoucherNumber(voucher), formatDate(voucher.date))}
      actions={<OverflowMenu actions={[reverseAction]} />}
      header={<FigureRow figures={figures} isOnDark />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={voucher.id} />
        {isReversed(voucher) && (
          <Notice
            tone="danger"
            icon="undo"
            message={`Reversed on ${formatDate(voucher.reversed_on)}: ${voucher.reversal_reason}`}
          />
        )}
        {children}
        <Card title="Details">
          {details}
          <DetailLine label={referenceLabel} value={voucher.reference} />
          <DetailLine label="Branch" value={branch?.name} />
          <DetailLine label="Note" value={voucher.narration} />
        </Card>
        <MenuSections menu="recordSections" entity={entity} refType={refType} record={voucher} />
      </ScrollBody>
      {isReversing && (
        <ReversalSheet voucher={voucher} {...reversal} onClose={() => setIsReversing(false)} />
      )}
    </Screen>
  );
};

export default VoucherDetailLayout;
