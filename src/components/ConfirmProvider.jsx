import {useCallback, useImperativeHandle, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConfirmContext} from '../hooks/useConfirm';
import {colors, radii, spacing} from '../theme';
import Button from './Button';
import Columns from './Columns';
import OverlayModal, {waitForModalDismissal} from './OverlayModal';
import Text from './Text';

/** Shows the dialog of `useConfirm`. Its parent can ask through `ref.current.confirm`. */
const ConfirmProvider = ({ref, children}) => {
  const [question, setQuestion] = useState(null);

  const confirm = useCallback(
    options => new Promise(resolve => setQuestion({...options, resolve})),
    [],
  );

  useImperativeHandle(ref, () => ({confirm}), [confirm]);

  const handleAnswer = async isConfirmed => {
    setQuestion(null);
    await waitForModalDismissal();
    question.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <OverlayModal aria-label={question.title} onRequestClose={() => handleAnswer(false)}>
          <View style={styles.backdrop}>
            <View style={styles.dialog}>
              <Text variant="title" role="heading">
                {question.title}
              </Text>
              <Text color="secondaryText" style={styles.message}>
                {question.message}
              </Text>
              <Columns>
                <Button
                  variant="secondary"
                  label={question.cancelLabel ?? 'Go back'}
                  onPress={() => handleAnswer(false)}
                />
                <Button
                  variant={question.isDestructive ? 'danger' : 'primary'}
                  label={question.confirmLabel}
                  onPress={() => handleAnswer(true)}
                />
              </Columns>
            </View>
          </View>
        </OverlayModal>
      )}
    </ConfirmContext>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    gap: spacing.sm,
    maxWidth: 420,
    padding: 20,
    width: '100%',
  },
  message: {marginBottom: spacing.md},
});

export default ConfirmProvider;
