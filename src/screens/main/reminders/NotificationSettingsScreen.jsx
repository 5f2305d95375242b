import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {updateNotificationPreference} from '../../../redux/operations/reminders';
import {selectNotificationPreference} from '../../../redux/selectors/reminders';
import {selectSession} from '../../../redux/selectors/session';
import {formatPhone} from '../../../utils/text';
import ChannelNotice from './ChannelNotice';
import PermissionNotice from './PermissionNotice';
import {useIsPermissionDenied} from './useIsPermissionDenied';

const pickOptIns = ({email_opt_in, sms_opt_in}) => ({email_opt_in, sms_opt_in});

const NotificationSettingsScreen = () => {
  const {profile} = useSelector(selectSession);
  const isPermissionDenied = useIsPermissionDenied();
  const editor = useRecordForm({
    record: useSelector(selectNotificationPreference),
    toFormValues: pickOptIns,
    toBody: pickOptIns,
    buildUpdate: updateNotificationPreference,
    successMessage: 'Settings saved',
  });

  return (
    <FormScreen title="Notification settings" editor={editor} saveLabel="Save settings">
      <Card title="On this phone">
        <Text color="secondaryText">
          Your follow-ups and maintenance tasks alert you when they fall due, even with no network.
        </Text>
        {isPermissionDenied && <PermissionNotice />}
      </Card>
      <Card title="Send me copies">
        <SwitchField
          name="email_opt_in"
          label="By e-mail"
          hint={profile.email ?? 'Your account has no e-mail address'}
        />
        <SwitchField
          name="sms_opt_in"
          label="By SMS"
          hint={formatPhone(profile.phone) || 'Your account has no phone number'}
        />
        <Text variant="caption">
          Your company's notification rules decide which reminders are copied.
        </Text>
      </Card>
      <ChannelNotice />
    </FormScreen>
  );
};

export default NotificationSettingsScreen;
