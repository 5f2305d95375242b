import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import SyncBadge from '../../../../components/SyncBadge';
import PunchCard from './PunchCard';
import SelfServiceSections from './SelfServiceSections';

const SelfServiceScreen = () => (
  <Screen title="My work" actions={<SyncBadge />} header={<PunchCard isOnDark />}>
    <ScrollBody>
      <SelfServiceSections />
    </ScrollBody>
  </Screen>
);

export default SelfServiceScreen;
