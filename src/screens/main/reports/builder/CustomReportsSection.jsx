import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {WAITING_TO_SYNC_BADGE} from '../../../../components/StatusBadge';
import {selectUser} from '../../../../redux/selectors/company';
import {selectIsWaitingToSync} from '../../../../redux/selectors/queue';
import {selectReportDefs} from '../../../../redux/selectors/reportDefs';
import {searchByName} from '../../../../utils/search';

const CustomReportRow = ({reportDef}) => {
  const navigation = useNavigation();
  const author = useSelector(state => selectUser(state, reportDef.owner_user_id));
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, reportDef.id));
  return (
    <ListRow
      title={reportDef.name}
      subtitle={reportDef.is_shared ? `Shared by ${author.name}` : 'Only you'}
      icon="table-cog"
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : undefined}
      onPress={() => navigation.navigate('CustomReport', {reportDefId: reportDef.id})}
    />
  );
};

const CustomReportsSection = ({query}) => {
  const navigation = useNavigation();
  const reportDefs = searchByName(useSelector(selectReportDefs), query);
  return (
    <Section title="Custom reports">
      <RowGroup>
        {reportDefs.map(reportDef => (
          <CustomReportRow key={reportDef.id} reportDef={reportDef} />
        ))}
        <ListRow
          title="Build a report"
          subtitle="Your own columns, filters and totals"
          icon="plus"
          iconTone="info"
          onPress={() => navigation.navigate('CustomReportForm')}
        />
      </RowGroup>
    </Section>
  );
};

export default CustomReportsSection;
