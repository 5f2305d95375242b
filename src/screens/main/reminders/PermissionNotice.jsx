import Notice from '../../../components/Notice';
import {useAdapters} from '../../../hooks/useAdapters';

const PermissionNotice = () => {
  const {device} = useAdapters();
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message="This phone blocks Dhuri's notifications. Allow them in its settings to be alerted on time."
      onPress={device.openSettings}
    />
  );
};

export default PermissionNotice;
