import {hasValidCheckCharacter, normalizeGstin} from '../utils/gstin';
import {useConfirm} from './useConfirm';

/** Returns `confirmGstin(text, savedGstin)`, which asks before a new GSTIN with a typo is saved. */
export const useGstinConfirmation = () => {
  const confirm = useConfirm();

  return async (text, savedGstin) => {
    const gstin = normalizeGstin(text);
    if (!gstin || gstin === savedGstin || hasValidCheckCharacter(gstin)) {
      return true;
    }
    return confirm({
      title: 'Is this GSTIN correct?',
      message: `The last character of ${gstin} does not match the rest, which usually means a typing mistake.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check it',
    });
  };
};
