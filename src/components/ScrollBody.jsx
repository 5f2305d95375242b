import {ScrollView, StyleSheet} from 'react-native';
import {useFocusedInputReveal} from '../hooks/useFocusedInputReveal';
import {spacing} from '../theme';

/** A screen's scrolling column of cards or fields, with the page margin. */
const ScrollBody = ({children, ...props}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...useFocusedInputReveal()}
    {...props}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});

export default ScrollBody;
