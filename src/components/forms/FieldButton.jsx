import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import IconButton from '../IconButton';

/** An icon button for a field's `accessory`. */
const FieldButton = props => <IconButton style={styles.button} {...props} />;

const styles = StyleSheet.create({
  button: {marginRight: -spacing.md},
});

export default FieldButton;
