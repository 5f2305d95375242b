import {createSelector} from '@reduxjs/toolkit';
import {selectSession} from '../../../redux/selectors/session';

/** The first sign-in with a one-time code removes a password that someone else may have set. */
export const selectPasswordAttentionRows = createSelector([selectSession], ({profile}) =>
  profile?.has_password === false
    ? [
        {
          id: 'password',
          title: 'Set a new password',
          subtitle: 'Until then, sign in with a one-time code',
          icon: 'lock-alert-outline',
          tone: 'warning',
          screen: 'PasswordChange',
        },
      ]
    : [],
);
