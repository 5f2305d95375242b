import {StyleSheet, View} from 'react-native';
import ListRow from './ListRow';
import Text from './Text';
import {spacing} from '../theme';

/** A row whose `notes` show in full, because an entry has no screen of its own. */
const HistoryEntry = ({notes, ...rowProps}) => (
  <View>
    <ListRow {...rowProps} />
    {notes ? <Text style={styles.notes}>{notes}</Text> : null}
  </View>
);

const styles = StyleSheet.create({
  notes: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
});

export default HistoryEntry;
