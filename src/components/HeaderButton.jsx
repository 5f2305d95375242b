import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import IconButton from './IconButton';

/** An icon button for a screen's `actions`. */
const HeaderButton = props => <IconButton color="onDark" style={styles.button} {...props} />;

const styles = StyleSheet.create({
  button: {left: spacing.sm},
});

export default HeaderButton;
