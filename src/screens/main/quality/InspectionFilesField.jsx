import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import FileChooserButtons from '../../../components/attachments/FileChooserButtons';
import {useField} from '../../../components/forms/useField';
import {formatFileSize} from '../../../utils/attachments';

/** Collects the files that are attached once the inspection is saved. */
const InspectionFilesField = () => {
  const {value: files, onChange} = useField({name: 'files'});

  const renderRemoveButton = file => (
    <IconButton
      icon="close"
      label={`Remove ${file.name}`}
      onPress={() => onChange(files.filter(other => other !== file))}
    />
  );

  return (
    <Section title="Photos">
      <RowGroup>
        {files.map(file => (
          <ListRow
            key={file.uri}
            title={file.name}
            subtitle={formatFileSize(file.size)}
            icon="paperclip"
            accessory={renderRemoveButton(file)}
          />
        ))}
      </RowGroup>
      <FileChooserButtons onFile={file => onChange([...files, file])} />
    </Section>
  );
};

export default InspectionFilesField;
