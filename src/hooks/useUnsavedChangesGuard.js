import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from './useConfirm';

export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen closes with unsaved work. Call the returned function once it is saved. */
export const useUnsavedChangesGuard = hasUnsavedChanges => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isSavedRef.current || (await confirm(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
  };
};
