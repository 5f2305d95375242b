import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import DocumentRow from '../../../components/records/DocumentRow';
import {selectRole, selectUser} from '../../../redux/selectors/company';
import {spacing} from '../../../theme';
import {formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const describeLines = ([{name, qty, uom}, ...otherLines]) =>
  joinDetails(name, formatQuantity(qty, uom), otherLines.length > 0 && `${otherLines.length} more`);

/** A submitted document. It shows the decision buttons when it has their handlers. */
const SubmittedDocumentCard = ({document, isSelected, onOpen, onApprove, onReject}) => {
  const lastEvent = document.events.at(-1);
  const user = useSelector(state => selectUser(state, lastEvent.user_id));
  const role = useSelector(state => selectRole(state, document.approver_role_id));

  return (
    <RowGroup>
      <DocumentRow document={document} badge={undefined} isSelected={isSelected} onPress={onOpen} />
      <Stack gap="sm" style={styles.body}>
        <RecordSyncNotice recordId={document.id} />
        <Text>{describeLines(document.lines)}</Text>
        <Text variant="caption">
          {joinDetails(
            user && `${lastEvent.action === 'approved' ? 'Approved' : 'Submitted'} by ${user.name}`,
            !onApprove && role && `waiting for ${role.name}`,
          )}
        </Text>
        {onApprove && (
          <Columns>
            <Button variant="secondary" label="Reject" onPress={() => onReject(document)} />
            <Button label="Approve" onPress={() => onApprove(document)} />
          </Columns>
        )}
      </Stack>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  body: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

export default SubmittedDocumentCard;
