import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';

const Divider = ({isInset = true}) => <View style={[styles.line, isInset && styles.inset]} />;

const styles = StyleSheet.create({
  line: {backgroundColor: colors.divider, height: 1},
  inset: {marginHorizontal: spacing.lg},
});

export default memo(Divider);
