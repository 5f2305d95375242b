import {Linking} from 'react-native';
import {showErrorToast} from '../services/toasts';
import IconButton from './IconButton';
import Stack from './Stack';

const openLink = url =>
  Linking.openURL(url).catch(() => showErrorToast('No app on this phone can open that.'));

/** Call, WhatsApp and e-mail buttons. `phone` is in E.164 form. */
const ContactButtons = ({name, phone, email}) => (
  <Stack isRow gap="none">
    {phone ? (
      <>
        <IconButton
          icon="phone-outline"
          label={`Call ${name}`}
          onPress={() => openLink(`tel:${phone}`)}
        />
        <IconButton
          icon="whatsapp"
          label={`WhatsApp ${name}`}
          onPress={() => openLink(`whatsapp://send?phone=${phone.slice(1)}`)}
        />
      </>
    ) : null}
    {email ? (
      <IconButton
        icon="email-outline"
        label={`E-mail ${name}`}
        onPress={() => openLink(`mailto:${encodeURIComponent(email)}`)}
      />
    ) : null}
  </Stack>
);

export default ContactButtons;
