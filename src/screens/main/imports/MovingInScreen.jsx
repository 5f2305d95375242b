import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {formatNumber} from '../../../utils/numberFormat';
import {IMPORT_KINDS} from './importKinds';

const ImportKindRow = ({kindName}) => {
  const navigation = useNavigation();
  const {label, description, icon, selectCount} = IMPORT_KINDS[kindName];
  const count = useSelector(selectCount);
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      accessory={
        count > 0 && <StatusBadge label={formatNumber(count)} tone="success" icon="check" />
      }
      onPress={() => navigation.push('Import', {kind: kindName})}
    />
  );
};

const MovingInScreen = () => {
  const hasPermission = useSelector(selectPermissionCheck);
  const kindNames = Object.keys(IMPORT_KINDS).filter(name =>
    hasPermission(IMPORT_KINDS[name].permission),
  );
  return (
    <Screen title="Moving in" subtitle="From Tally, Vyapar or a spreadsheet">
      <ScrollBody>
        <Notice
          tone="info"
          icon="information-outline"
          message="Start with items and parties. Importing a file again adds only what is missing."
        />
        <RowGroup>
          {kindNames.map(name => (
            <ImportKindRow key={name} kindName={name} />
          ))}
        </RowGroup>
        <Card title="Coming from Tally">
          <Text variant="caption">
            Export all masters as XML, with closing balances as opening balances. Choose that one
            file for items, parties, unpaid invoices and unpaid bills.
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
};

export default MovingInScreen;
