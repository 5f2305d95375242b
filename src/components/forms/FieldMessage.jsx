import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import Text from '../Text';

const FieldMessage = ({error, hint}) =>
  error || hint ? (
    <Text
      variant="caption"
      color={error ? 'danger' : undefined}
      role={error ? 'alert' : undefined}
      style={styles.message}>
      {error || hint}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  message: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
});

export default FieldMessage;
