import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import ProgressLine from '../../../components/ProgressLine';
import {formatCount} from '../../../utils/numberFormat';

const describeError = ({error, isPreview}) =>
  isPreview ? error.message : `${error.message} What came in is kept, and will not come in twice.`;

const ImportFooter = ({noun, changeCount, run, onStart}) => {
  const navigation = useNavigation();
  if (run.error) {
    return (
      <>
        <Notice tone="danger" icon="alert-circle-outline" message={describeError(run)} />
        <Button label="Try again" onPress={() => onStart({isPreview: run.isPreview})} />
      </>
    );
  }
  if (!run.outcomes) {
    return (
      <ProgressLine label={run.isPreview ? 'Checking' : 'Importing'} fraction={run.progress} />
    );
  }
  if (!run.isPreview) {
    return <Button label="Done" onPress={navigation.goBack} />;
  }
  return (
    <Button
      label={
        changeCount > 0 ? `Import ${formatCount(changeCount, ...noun)}` : 'Nothing new to import'
      }
      disabled={changeCount === 0}
      onPress={() => onStart({isPreview: false})}
    />
  );
};

export default ImportFooter;
