import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../../hooks/useAdapters';
import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {selectLocalNotifications} from '../../../redux/selectors/localNotifications';
import {getBusinessDate} from '../../../utils/dates';

/** Returns whether the user has local notifications that the phone's settings block. */
export const useIsPermissionDenied = () => {
  const {notifications} = useAdapters();
  const isAppActive = useIsAppActive();
  const today = getBusinessDate();
  const hasNotifications = useSelector(state => selectLocalNotifications(state, today).length > 0);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (isAppActive) {
      notifications.isPermissionDenied().then(setIsDenied);
    }
  }, [notifications, isAppActive]);

  return isDenied && hasNotifications;
};
