import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {selectSession} from '../../redux/selectors/session';
import {openCompany} from '../../redux/thunks/company';
import {refreshProfile, signOut} from '../../redux/thunks/session';
import {formatIdentifier} from '../../utils/users';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';

const CompanyPickerScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {profile} = useSelector(selectSession);

  useEffect(() => {
    // Offline, the stored list of companies stays in use.
    dispatch(refreshProfile()).catch(() => {});
  }, [dispatch]);

  const hasCompanies = profile.memberships.length > 0;
  return (
    <AuthLayout
      title={hasCompanies ? 'Choose a company' : `Welcome, ${profile.name}`}
      message={hasCompanies ? undefined : 'You do not belong to a company yet.'}
      footer={
        <AuthLink
          prompt={`${formatIdentifier(profile)} ·`}
          label="Sign out"
          onPress={() => dispatch(signOut())}
        />
      }>
      <RowGroup>
        {profile.memberships.map(({company_id, company_name}) => (
          <ListRow
            key={company_id}
            title={company_name}
            icon="office-building-outline"
            onPress={() => dispatch(openCompany(company_id))}
          />
        ))}
      </RowGroup>
      {profile.can_create_company && (
        <Button
          variant={hasCompanies ? 'secondary' : 'primary'}
          icon="plus"
          label="Set up a company"
          onPress={() => navigation.navigate('CompanySetup')}
        />
      )}
      <Button
        variant="secondary"
        icon="ticket-confirmation-outline"
        label="Join with an invitation code"
        onPress={() => navigation.navigate('Invitation')}
      />
    </AuthLayout>
  );
};

export default CompanyPickerScreen;
