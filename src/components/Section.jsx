import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A heading on the page background, with an optional link, above its content. */
const Section = ({title, actionLabel, onAction, children}) => (
  <Stack>
    <Stack isRow style={styles.heading}>
      <Text variant="strong" role="heading" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" color="secondaryText">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  heading: {marginTop: spacing.xs},
  title: {flex: 1},
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -14,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});

export default Section;
