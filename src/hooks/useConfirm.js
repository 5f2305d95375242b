import {createContext, useContext} from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves to
 * the user's answer.
 */
export const useConfirm = () => useContext(ConfirmContext);
