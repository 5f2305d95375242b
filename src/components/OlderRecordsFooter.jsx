import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import Button from './Button';
import Stack from './Stack';
import Text from './Text';

/** Takes the result of `useOlderRecords`. */
const OlderRecordsFooter = ({status, loadMore}) =>
  status === 'complete' ? null : (
    <Stack gap="sm" style={styles.footer}>
      <Button variant="secondary" icon="history" label="Load older records" onPress={loadMore} />
      {status === 'failed' && (
        <Text variant="caption" align="center">
          Older records are on the server. Connect and try again.
        </Text>
      )}
    </Stack>
  );

const styles = StyleSheet.create({
  footer: {padding: spacing.lg},
});

export default OlderRecordsFooter;
