import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {colors, sizes, spacing} from '../../theme';

/** A text link below the card, with an optional `prompt` before its `label`. */
const AuthLink = ({prompt, label, icon, onPress}) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.link}>
    {icon && <Icon name={icon} color={colors.secondaryText} />}
    <Text color="secondaryText" align="center" style={styles.text}>
      {prompt ? `${prompt} ` : ''}
      <Text variant="strong" color="secondaryText">
        {label}
      </Text>
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  text: {flexShrink: 1},
});

export default AuthLink;
