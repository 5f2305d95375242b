import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, surfaces} from '../../theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';
import {RevealSectionContext} from './useField';

/** Rarely used fields. They are validated while hidden, and an error in one opens the section. */
const CollapsibleSection = ({title = 'More details', summary, children}) => {
  const [isOpen, setIsOpen] = useState(false);
  const revealSection = useCallback(() => setIsOpen(true), []);

  return (
    <View style={surfaces.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Stack isFlexible gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{summary}</Text>
        </Stack>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      <Stack style={[styles.fields, !isOpen && styles.hidden]}>
        <RevealSectionContext value={isOpen ? null : revealSection}>
          {children}
        </RevealSectionContext>
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fields: {padding: spacing.md, paddingTop: 0},
  hidden: {display: 'none'},
});

export default CollapsibleSection;
