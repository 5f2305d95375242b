import {useNavigation} from '@react-navigation/native';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import {usePermission} from '../../hooks/usePermission';

/** Opens the audit entries of `record`, for a user who may see them. */
const HistoryLink = ({record}) => {
  const navigation = useNavigation();
  const params = {recordId: record.id, recordName: record.number ?? record.name};
  return usePermission('audit.view') ? (
    <RowGroup>
      <ListRow
        title="History"
        subtitle="Who changed this, and when"
        icon="history"
        onPress={() => navigation.push('AuditLog', params)}
      />
    </RowGroup>
  ) : null;
};

export default HistoryLink;
