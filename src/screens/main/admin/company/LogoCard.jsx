import {Image, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import IconBox from '../../../../components/IconBox';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import {useAdapters} from '../../../../hooks/useAdapters';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {deleteLogo} from '../../../../redux/operations/company';
import {uploadLogo} from '../../../../redux/thunks/admin';
import {ApiError} from '../../../../services/api/ApiError';
import {showErrorToast, showSuccessToast} from '../../../../services/toasts';

const LogoCard = ({company}) => {
  const dispatch = useDispatch();
  const adapters = useAdapters();
  const saveOperation = useSaveOperation();

  const handleChoose = async () => {
    try {
      const file = await adapters.files.pickFile();
      if (file) {
        await dispatch(uploadLogo(file));
        showSuccessToast('Logo saved');
      }
    } catch (error) {
      showErrorToast(error instanceof ApiError ? error.message : 'This file could not be opened.');
    }
  };

  return (
    <Card>
      <Stack isRow>
        {company.logo ? (
          <Image
            source={{uri: company.logo}}
            aria-label="Company logo"
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <IconBox name="image-outline" size={56} />
        )}
        <Stack isFlexible gap="none">
          <Text variant="strong">Logo</Text>
          <Text variant="caption">A PNG or JPEG, printed at the top of every PDF</Text>
        </Stack>
      </Stack>
      <Columns>
        {company.logo && (
          <Button
            variant="secondary"
            label="Remove"
            onPress={() => saveOperation(deleteLogo(company), 'Logo removed')}
          />
        )}
        <Button variant="secondary" label="Choose logo" onPress={handleChoose} />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({
  logo: {height: 56, width: 96},
});

export default LogoCard;
