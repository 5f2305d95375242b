import {useNavigation} from '@react-navigation/native';
import {usePermission} from '../../../../hooks/usePermission';

/** Returns the `createLabel` and `onCreate` props of a RecordList of employees. */
export const useEmployeeCreation = () => {
  const navigation = useNavigation();
  const canManage = usePermission('employee.manage');
  return {
    createLabel: 'New employee',
    onCreate: canManage ? () => navigation.navigate('EmployeeForm') : undefined,
  };
};
