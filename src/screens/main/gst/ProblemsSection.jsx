import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryResult from '../../../components/QueryResult';
import RecordList from '../../../components/RecordList';
import {useRecordOpener} from '../../../hooks/useMenu';
import {joinDetails} from '../../../utils/text';

const NO_PROBLEMS = {
  icon: 'clipboard-check-outline',
  title: 'No problems found',
  message: 'GSTINs, HSN codes, e-way bills and credit were checked for this period.',
};
const SEVERITY_TONES = {Fix: 'danger', Check: 'warning'};

const ProblemsSection = ({problemsQuery, onOpenReport}) => {
  const getOpener = useRecordOpener();

  const renderProblem = ({message, severity, number, party_name, link}) => (
    <ListRow
      title={message}
      subtitle={joinDetails(number, party_name)}
      badge={{label: severity, tone: SEVERITY_TONES[severity]}}
      onPress={getOpener(link.ref_type, link.id)}
    />
  );

  return (
    <QueryResult query={problemsQuery}>
      {({rows, row_count}) => (
        <RecordList
          records={rows.map((row, index) => ({...row, id: String(index)}))}
          renderRow={renderProblem}
          empty={NO_PROBLEMS}
          header={
            row_count > rows.length && (
              <Notice
                message={`These are the first ${rows.length}. See all ${row_count}.`}
                onPress={() => onOpenReport('gst-problems')}
              />
            )
          }
        />
      )}
    </QueryResult>
  );
};

export default ProblemsSection;
