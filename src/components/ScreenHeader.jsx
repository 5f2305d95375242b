import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {useIsInDetailPane} from '../hooks/useDetailPane';
import {colors, sizes, spacing} from '../theme';
import {preventBreaksInCodes, preventBreaksInDetails, splitDetails} from '../utils/text';
import Gradient from './Gradient';
import IconButton from './IconButton';
import Text from './Text';

const ScreenHeader = ({title, subtitle, onBack, actions, contentStyle, children}) => {
  const insets = useSafeAreaInsets();
  const topInset = useIsInDetailPane() ? 0 : insets.top;
  const {isLargeText} = useBreakpoint();
  const formatText = text => (isLargeText ? preventBreaksInCodes(text) : text);
  return (
    <View style={[styles.header, {paddingTop: topInset}]}>
      <Gradient />
      <View style={[styles.content, contentStyle]}>
        <View style={styles.titleRow}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label="Back"
              color="onDark"
              onPress={onBack}
              style={styles.back}
            />
          )}
          <View style={styles.titles}>
            <Text variant="title" color="onDark" role="heading" numberOfLines={3}>
              {formatText(title)}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text
                variant="caption"
                color="onDarkSecondary"
                numberOfLines={Math.max(splitDetails(subtitle).length, 2)}>
                {formatText(preventBreaksInDetails(subtitle))}
              </Text>
            ) : (
              subtitle
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {backgroundColor: colors.primary},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
  titleRow: {alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget},
  back: {marginLeft: -spacing.md},
  titles: {flex: 1, paddingRight: spacing.sm},
});

export default ScreenHeader;
