import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Form from '../../components/forms/Form';
import TextField from '../../components/forms/TextField';
import ScanSheet from '../../components/scanner/ScanSheet';
import {useConfirm} from '../../hooks/useConfirm';
import {useRequestForm} from '../../hooks/useRequestForm';
import {selectSession} from '../../redux/selectors/session';
import {connectToServer} from '../../redux/thunks/session';
import {
  decodeCompanyQr,
  formatServerAddress,
  parseServerAddress,
  validateServerAddress,
} from '../../utils/serverAddress';
import {MAX_LENGTHS} from '../../utils/validation';
import AuthLayout from './AuthLayout';

const ServerAddressScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const {serverUrl} = useSelector(selectSession);
  const [isScanning, setIsScanning] = useState(false);

  const confirmUnencrypted = host =>
    confirm({
      title: 'Connect without encryption?',
      message: `Others on this network could read what you send to ${host}, including your password. Continue only on your company's own Wi-Fi.`,
      confirmLabel: 'Continue',
    });

  const {form, handleSubmit} = useRequestForm({
    defaultValues: {address: formatServerAddress(serverUrl)},
    onSubmit: async ({address}) => {
      const {url, host, isEncrypted} = parseServerAddress(address);
      if (!isEncrypted && !(await confirmUnencrypted(host))) {
        return;
      }
      if (!(await dispatch(connectToServer(url)))) {
        form.setError('address', {
          message: `No Dhuri server answers at ${url}. Check the address and your connection.`,
        });
      } else if (url === serverUrl) {
        // A different address closes this screen through its navigation key.
        navigation.goBack();
      }
    },
  });

  // The user sees the scanned address before any request goes to it.
  const handleCode = text =>
    form.setValue('address', decodeCompanyQr(text), {shouldValidate: true});

  return (
    <AuthLayout
      title="Connect to your server"
      message="Scan the company QR code on your admin's phone, or type the server's address."
      onBack={serverUrl ? navigation.goBack : undefined}>
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label="Scan the company QR code"
        onPress={() => setIsScanning(true)}
      />
      <Form form={form}>
        <TextField
          name="address"
          label="Server address"
          placeholder="erp.yourcompany.in"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.note}
          isRequired
          validate={validateServerAddress}
          enterKeyHint="go"
          onSubmitEditing={handleSubmit}
        />
      </Form>
      <Button label="Connect" onPress={handleSubmit} />
      {isScanning && (
        <ScanSheet
          title="Company QR code"
          inputLabel="Server address"
          onCode={handleCode}
          onClose={() => setIsScanning(false)}
        />
      )}
    </AuthLayout>
  );
};

export default ServerAddressScreen;
