import {Share} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import FittedText from '../../../../components/FittedText';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import {selectCompany, selectPublicServerUrl} from '../../../../redux/selectors/company';
import {showErrorToast} from '../../../../services/toasts';
import {formatTimestamp} from '../../../../utils/dates';
import {formatServerAddress} from '../../../../utils/serverAddress';
import {formatIdentifier} from '../../../../utils/users';

/** Shows an invitation or password reset code. The server cannot show it a second time. */
const AccessCodeSheet = ({user, accessCode: {code, expires_at}, onClose}) => {
  const company = useSelector(selectCompany);
  const serverUrl = useSelector(selectPublicServerUrl);
  const steps = user.auth_subject
    ? '“Forgot your password?”, then “I have a code from my admin”'
    : '“Join your company”';
  const instructions = `In Dhuri, connect to ${formatServerAddress(serverUrl)} and tap ${steps}. Enter ${formatIdentifier(user)} and this code`;

  const handleShare = () =>
    Share.share({message: `${company.name}: ${instructions}: ${code}`}).catch(() =>
      showErrorToast('The code could not be shared. Read it out instead.'),
    );

  return (
    <Sheet
      title={user.auth_subject ? 'Password reset code' : 'Invitation code'}
      onClose={onClose}
      footer={<Button icon="share-variant-outline" label="Share" onPress={handleShare} />}>
      <Card>
        <Text variant="caption" align="center">
          For {user.name}
        </Text>
        <FittedText variant="display" align="center" selectable>
          {code}
        </FittedText>
        <Text variant="caption" align="center">
          Works once. Expires: {formatTimestamp(expires_at)}
        </Text>
      </Card>
      <Text color="secondaryText">{instructions}.</Text>
      <Notice
        tone="warning"
        icon="eye-off-outline"
        message="The code is shown only now. Whoever has it can sign in as this user."
      />
    </Sheet>
  );
};

export default AccessCodeSheet;
