import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import Screen from '../../../components/Screen';
import {selectReturnLimits} from '../../../redux/selectors/jobCards';
import {formatDate} from '../../../utils/dates';
import {GOODS_TYPE_LABELS} from '../../../utils/jobCards';
import {formatCount} from '../../../utils/numberFormat';

const RULE = 'Under GST, goods that stay longer with a job worker count as sold to them.';

const ReturnLimitListScreen = ({navigation}) => {
  const limits = useSelector(selectReturnLimits);

  const renderRow = limit => (
    <RecordRow
      recordId={limit.id}
      icon="timer-sand"
      title={GOODS_TYPE_LABELS[limit.goods_type]}
      subtitle={`Sent from ${formatDate(limit.effective_from)}`}
      value={formatCount(limit.month_count, 'month')}
      onPress={() => navigation.push('ReturnLimitForm', {limitId: limit.id})}
    />
  );

  return (
    <Screen title="Job work time limits">
      <RecordList
        records={limits}
        renderRow={renderRow}
        header={<Notice tone="info" icon="information-outline" message={RULE} />}
        empty={{icon: 'timer-sand', title: 'No time limits', message: RULE}}
        createLabel="New limit"
        onCreate={() => navigation.push('ReturnLimitForm')}
      />
    </Screen>
  );
};

export default ReturnLimitListScreen;
