import Button from '../Button';
import Columns from '../Columns';
import {useFileChooser} from './useFileChooser';

const FileChooserButtons = ({onFile}) => {
  const {openCamera, openPicker, cameraElement} = useFileChooser(onFile);
  return (
    <>
      <Columns>
        <Button variant="secondary" icon="camera-outline" label="Take photo" onPress={openCamera} />
        <Button variant="secondary" icon="paperclip" label="Attach file" onPress={openPicker} />
      </Columns>
      {cameraElement}
    </>
  );
};

export default FileChooserButtons;
