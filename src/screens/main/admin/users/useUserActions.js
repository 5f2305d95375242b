import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useConfirmedSave} from '../../../../hooks/useConfirmedSave';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {signOutUser, updateUser} from '../../../../redux/operations/users';
import {issueAccessCode} from '../../../../redux/thunks/admin';
import {showErrorToast} from '../../../../services/toasts';
import {getCurrentTimestamp} from '../../../../utils/clock';

/** Returns an admin's handlers for `user`, and the `accessCode` to show after one is issued. */
export const useUserActions = user => {
  const dispatch = useDispatch();
  const confirmAndSave = useConfirmedSave();
  const saveOperation = useSaveOperation();
  const [accessCode, setAccessCode] = useState(null);

  const handleSignOut = () =>
    confirmAndSave({
      title: `Sign out ${user.name}?`,
      message:
        'Each of their phones is signed out as soon as it connects. If the SIM is lost too, turn off their access until it is blocked.',
      confirmLabel: 'Sign out',
      isDestructive: true,
      buildOperation: () => signOutUser(user, getCurrentTimestamp()),
      successMessage: 'Sign-out saved',
    });

  const handleDeactivate = () =>
    confirmAndSave({
      title: `Turn off access for ${user.name}?`,
      message:
        'They can no longer open this company. Their past work stays, and you can turn access on again.',
      confirmLabel: 'Turn off',
      isDestructive: true,
      buildOperation: () => updateUser(user, {active: false}),
      successMessage: 'Access turned off',
    });

  return {
    accessCode,
    handleIssueCode: () =>
      dispatch(issueAccessCode(user.id)).then(setAccessCode, error =>
        showErrorToast(error.message),
      ),
    handleCloseCode: () => setAccessCode(null),
    handleSignOut,
    handleDeactivate,
    handleActivate: () => saveOperation(updateUser(user, {active: true}), 'Access turned on'),
  };
};
