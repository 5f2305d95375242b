import {useNavigation} from '@react-navigation/native';
import {useConfirm} from '../../hooks/useConfirm';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import HeaderButton from '../HeaderButton';

/** The header button of a form that removes its record, after the question `title`. */
const RemoveRecordButton = ({label, title, message, editor, buildOperation}) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();

  const handleRemove = async () => {
    if (await confirm({title, message, confirmLabel: 'Remove', isDestructive: true})) {
      editor.form.reset();
      if (await saveOperation(buildOperation(), 'Removed')) {
        navigation.goBack();
      }
    }
  };

  return <HeaderButton icon="trash-can-outline" label={label} onPress={handleRemove} />;
};

export default RemoveRecordButton;
