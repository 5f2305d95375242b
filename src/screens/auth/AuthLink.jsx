import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {colors, sizes, spacing} from '../../theme';

/** A text link below the card, with an optional `prompt` before its `label`. */
const AuthLink = ({prompt, label, icon, onPress}) => (
  <View style={styles.line}>
    {icon && <Icon name={icon} color={colors.secondaryText} />}
    {prompt ? (
      <Text color="secondaryText" align="center" style={styles.prompt}>
        {prompt}
      </Text>
    ) : null}
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="strong" color="secondaryText" align="center">
        {label}
      </Text>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  prompt: {flexShrink: 1},
  link: {flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget},
});

export default AuthLink;
