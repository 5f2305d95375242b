import {useSelector} from 'react-redux';
import {selectPermissionCheck} from '../redux/selectors/session';

/** Returns whether the user holds any of `permissionKeys`. */
export const usePermission = (...permissionKeys) =>
  useSelector(selectPermissionCheck)(...permissionKeys);
