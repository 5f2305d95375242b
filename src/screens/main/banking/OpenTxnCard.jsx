import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {createBankMatches} from '../../../redux/operations/banking';
import {colors, radii, spacing, surfaces, tones} from '../../../theme';
import {formatRelativeDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {describeSource, describeTxn, formatEntryCount} from './bankText';

const BASIS_LABELS = {
  reference: 'Same amount and reference',
  party: 'Same amount and party',
  amount: 'Same amount',
};

const SuggestionBox = ({suggestion: {entries, basis, is_exact}}) => {
  const tone = is_exact ? 'success' : 'warning';
  const {color, backgroundColor} = tones[tone];
  const [entry] = entries;
  return (
    <Stack isRow accessible style={[styles.suggestion, {backgroundColor}]}>
      <Icon name={is_exact ? 'link-variant' : 'help-circle-outline'} color={color} />
      <Stack isFlexible gap="none">
        <Text variant="label" color={tone}>
          {entries.length > 1
            ? `${formatEntryCount(entries.length)} together`
            : describeSource(entry)}
        </Text>
        <Text variant="caption" color={tone}>
          {joinDetails(
            BASIS_LABELS[basis],
            !is_exact && joinDetails(entry.party_name, formatRelativeDate(entry.date)),
          )}
        </Text>
      </Stack>
    </Stack>
  );
};

/** One of `openRows` from `useReconciliation`. `bookAction` is the likeliest way to enter it. */
const OpenTxnCard = ({
  row: {txn, suggestion, isMissingFromBooks},
  bookAction,
  isSelected,
  onFind,
}) => {
  const saveOperation = useSaveOperation();

  const handleMatch = () =>
    saveOperation(createBankMatches([{txn, entries: suggestion.entries}]), 'Matched');

  return (
    <View
      role="group"
      aria-label={txn.narration}
      style={[styles.card, isSelected && styles.selected]}>
      <ListRow {...describeTxn(txn)} onPress={onFind} />
      <Stack gap="sm" style={styles.body}>
        <RecordSyncNotice recordId={txn.id} />
        {suggestion ? (
          <SuggestionBox suggestion={suggestion} />
        ) : (
          <Notice
            message={
              isMissingFromBooks
                ? 'No open entry of this amount in your books.'
                : 'No close match found yet.'
            }
          />
        )}
        <Columns>
          <Button
            variant="secondary"
            label={suggestion ? 'Find another' : 'Find'}
            onPress={onFind}
          />
          {suggestion && <Button label="Match" onPress={handleMatch} />}
          {!suggestion && isMissingFromBooks && bookAction && (
            <Button label={bookAction.label} onPress={bookAction.onPress} />
          )}
        </Columns>
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {...surfaces.card, overflow: 'hidden'},
  selected: {backgroundColor: colors.selection},
  body: {padding: spacing.lg, paddingTop: 0},
  suggestion: {borderRadius: radii.field, padding: spacing.md},
});

export default OpenTxnCard;
