import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import RecordRow from '../../../../components/RecordRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {selectUser} from '../../../../redux/selectors/company';
import {selectReportDefs} from '../../../../redux/selectors/reportDefs';
import {searchByName} from '../../../../utils/search';

const CustomReportRow = ({reportDef}) => {
  const navigation = useNavigation();
  const author = useSelector(state => selectUser(state, reportDef.owner_user_id));
  return (
    <RecordRow
      recordId={reportDef.id}
      title={reportDef.name}
      subtitle={reportDef.is_shared ? `Shared by ${author.name}` : 'Only you'}
      icon="table-cog"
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
