import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Gradient from '../../components/Gradient';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import {colors, radii, spacing, surfaces} from '../../theme';

const CARD_OVERLAP = 40;

const Brand = () => (
  <View style={[styles.column, styles.brand]}>
    <View style={styles.logoBox}>
      <Logo />
    </View>
    <Text variant="display" color="onDark">
      Dhuri
    </Text>
    <Text color="onDarkSecondary" style={styles.tagline}>
      Stock, production and accounts, with or without a network.
    </Text>
  </View>
);

const BackBar = ({onBack}) => (
  <Stack isRow gap="sm" style={[styles.column, styles.backBar]}>
    <IconButton icon="arrow-left" label="Back" color="onDark" onPress={onBack} />
    <Logo size={26} />
    <Text variant="title" color="onDark">
      Dhuri
    </Text>
  </Stack>
);

/** The brand header above a card, or a short one with `onBack`. `footer` holds the links below. */
const AuthLayout = ({title, message, onBack, footer, children}) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
        <View style={[styles.hero, {paddingTop: insets.top}]}>
          <Gradient />
          {onBack ? <BackBar onBack={onBack} /> : <Brand />}
        </View>
        <View style={[styles.column, styles.body]}>
          <View style={styles.card}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
            {children}
          </View>
          {footer}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.page, flex: 1},
  content: {flexGrow: 1},
  hero: {backgroundColor: colors.primary, paddingBottom: CARD_OVERLAP + 32},
  column: {alignSelf: 'center', maxWidth: 480, width: '100%'},
  brand: {gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: 56},
  backBar: {paddingLeft: spacing.xs, paddingTop: spacing.md},
  logoBox: {
    alignSelf: 'flex-start',
    backgroundColor: colors.onDarkSurface,
    borderRadius: radii.card,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  tagline: {maxWidth: 280},
  body: {
    flexGrow: 1,
    gap: spacing.xs,
    marginTop: -CARD_OVERLAP,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  card: {...surfaces.card, gap: 14, padding: 20},
});

export default AuthLayout;
