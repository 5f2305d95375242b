import {useSelector} from 'react-redux';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {renameFile} from '../../../redux/operations/attachments';
import {selectFile} from '../../../redux/selectors/attachments';
import {splitFileName} from '../../../utils/attachments';
import {MAX_LENGTHS} from '../../../utils/validation';

/** The extension stays, because other apps choose a viewer by it. */
const FileRenameScreen = ({route}) => {
  const {fileId} = route.params;
  const file = useSelector(state => selectFile(state, fileId));
  const {stem, extension} = splitFileName(file.name ?? '');
  const editor = useOperationForm({
    getDefaultValues: () => ({name: stem}),
    buildOperation: ({name}) => renameFile(file, name.trim() + extension),
    successMessage: 'File renamed',
  });

  return (
    <FormScreen title="Rename file" editor={editor}>
      <TextField
        name="name"
        label="File name"
        suffix={extension}
        maxLength={MAX_LENGTHS.name - extension.length}
        isRequired
        selectTextOnFocus
      />
    </FormScreen>
  );
};

export default requireRecord(FileRenameScreen, {
  title: 'Rename file',
  idParam: 'fileId',
  selectRecord: selectFile,
});
