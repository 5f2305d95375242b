import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useConfirm} from '../../../../hooks/useConfirm';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {signOutUser, updateUser} from '../../../../redux/operations/users';
import {issueAccessCode} from '../../../../redux/thunks/admin';
import {showErrorToast} from '../../../../services/toasts';
import {getCurrentTimestamp} from '../../../../utils/clock';

/** Returns an admin's handlers for `user`, and the `accessCode` to show after one is issued. */
export const useUserActions = user => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();
  const [accessCode, setAccessCode] = useState(null);

  const handleSignOut = async () => {
    const isConfirmed = await confirm({
      title: `Sign out ${user.name}?`,
      message:
        'Each of their phones is signed out as soon as it connects. If the SIM is lost too, turn off their access until it is blocked.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveOperation(signOutUser(user, getCurrentTimestamp()), 'Sign-out saved');
    }
  };

  const handleDeactivate = async () => {
    const isConfirmed = await confirm({
      title: `Turn off access for ${user.name}?`,
      message:
        'They can no longer open this company. Their past work stays, and you can turn access on again.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveOperation(updateUser(user, {active: false}), 'Access turned off');
    }
  };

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
