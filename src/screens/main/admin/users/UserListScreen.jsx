import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {selectUsers} from '../../../../redux/selectors/company';
import {toDefinitionOptions} from '../../../../utils/collections';
import {formatCount} from '../../../../utils/numberFormat';
import {createSearch} from '../../../../utils/search';
import {USER_STATUS_BADGES, getUserStatus} from '../../../../utils/users';
import UserDetailScreen from './UserDetailScreen';
import UserRow from './UserRow';

const STATUS_OPTIONS = [{value: null, label: 'All'}, ...toDefinitionOptions(USER_STATUS_BADGES)];

const searchUsers = createSearch(user => [user.name, user.phone, user.email]);

const UserListScreen = ({navigation}) => {
  const allUsers = useSelector(selectUsers);
  const {paneParams, openDetail} = useDetailPane('UserDetail');
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState(null);
  const users = searchUsers(allUsers, query).filter(
    user => !status || getUserStatus(user) === status,
  );

  const renderRow = user => (
    <UserRow
      user={user}
      isSelected={user.id === paneParams?.userId}
      onPress={() => openDetail({userId: user.id})}
    />
  );

  return (
    <Screen
      title="Users"
      subtitle={formatCount(users.length, 'user')}
      actions={<SyncBadge />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder="Name, phone or e-mail" />
      }
      isWide>
      <ChipGroup
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
        isScrollable
      />
      <ListDetailLayout detailScreen={UserDetailScreen} paneParams={paneParams}>
        <RecordList
          records={users}
          renderRow={renderRow}
          isFiltered
          createLabel="Invite user"
          onCreate={() => navigation.navigate('UserForm')}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default UserListScreen;
