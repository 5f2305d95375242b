import {StyleSheet} from 'react-native';
import {spacing, surfaces} from '../theme';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** `accessory` stands at the right of `title`: a figure or a badge. */
const Card = ({title, accessory, onPress, style, children}) => (
  <Touchable onPress={onPress} style={[styles.card, style]}>
    {title ? (
      <Stack isRow style={styles.heading}>
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </Stack>
    ) : null}
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  card: {...surfaces.card, gap: spacing.md, padding: spacing.lg},
  heading: {flexWrap: 'wrap', rowGap: spacing.xs},
  title: {flexBasis: '35%', flexGrow: 1},
});

export default Card;
