import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import QrCode from '../../../../components/QrCode';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import {selectCompany, selectPublicServerUrl} from '../../../../redux/selectors/company';
import {encodeCompanyQr, formatServerAddress} from '../../../../utils/serverAddress';

const CompanyQrScreen = () => {
  const company = useSelector(selectCompany);
  const serverUrl = useSelector(selectPublicServerUrl);

  return (
    <Screen title="Connect a phone" subtitle={company.name}>
      <ScrollBody>
        <Card style={styles.card}>
          <QrCode
            text={encodeCompanyQr({...company, api_base_url: serverUrl})}
            label="Company QR code"
            size={240}
          />
          <Text variant="strong" align="center" selectable>
            {formatServerAddress(serverUrl)}
          </Text>
          <StatusBadge label={company.deployment === 'cloud' ? 'Cloud' : 'On premise'} />
        </Card>
        <RowGroup>
          <ListRow
            icon="numeric-1"
            title="Open Dhuri on the other phone"
            subtitle="If it shows Sign in, tap Change server"
          />
          <ListRow
            icon="numeric-2"
            title="Scan this code"
            subtitle="It holds the address, and gives no access"
          />
          <ListRow
            icon="numeric-3"
            title="Sign in or join"
            subtitle="A new user needs an invitation code"
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center'},
});

export default CompanyQrScreen;
