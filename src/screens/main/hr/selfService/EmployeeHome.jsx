import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Stack from '../../../../components/Stack';
import {useMenu} from '../../../../hooks/useMenu';
import {selectOwnEmployee} from '../../../../redux/selectors/employees';
import EmployeeProfile from '../employees/EmployeeProfile';
import PunchCard from './PunchCard';
import SelfServiceSections from './SelfServiceSections';

const COMMON_TAB_NAMES = ['Home', 'More'];

/** A user with no working tab of their own, as in the Employee role, gets the employee's Home. */
const useIsSelfServiceUser = () =>
  useMenu('tabs').every(tab => COMMON_TAB_NAMES.includes(tab.name));

export const EmployeeHomeHeader = () => {
  const employee = useSelector(selectOwnEmployee);
  return useIsSelfServiceUser() && employee ? (
    <>
      <EmployeeProfile employee={employee} />
      <PunchCard isOnDark />
    </>
  ) : null;
};

export const EmployeeHomeCards = () =>
  useIsSelfServiceUser() ? (
    <Stack style={styles.cards}>
      <SelfServiceSections />
    </Stack>
  ) : null;

const styles = StyleSheet.create({
  cards: {width: '100%'},
});
