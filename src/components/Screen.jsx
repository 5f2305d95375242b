import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackAction, useIsEmbedded} from '../hooks/useBackAction';
import {colors, spacing, surfaces} from '../theme';
import ScreenHeader from './ScreenHeader';
import {memoizeFrame} from './memoizeFrame';

/**
 * The frame of every screen: the gradient header, the body and an optional `footer` of buttons.
 * `actions` stand at the right of the title, and `header` below it. On a tablet a pushed screen
 * keeps a readable width unless `isWide`.
 */
const Screen = ({title, subtitle, actions, header, footer, isWide, children}) => {
  const insets = useSafeAreaInsets();
  const isEmbedded = useIsEmbedded();
  const goBack = useBackAction();
  const columnStyle = !isEmbedded && !isWide && surfaces.readableColumn;
  const bottomInset = {paddingBottom: isEmbedded ? 0 : insets.bottom};

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={actions}
        contentStyle={columnStyle}
        onBack={goBack}>
        {header}
      </ScreenHeader>
      <View style={[styles.body, columnStyle, !footer && bottomInset]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, bottomInset]}>
          <View style={[styles.footerContent, columnStyle]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.page, flex: 1},
  body: {flex: 1},
  footer: {backgroundColor: colors.card, borderTopColor: colors.border, borderTopWidth: 1},
  footerContent: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

export default memoizeFrame(Screen, ['actions', 'header', 'footer', 'children']);
