import {useState} from 'react';
import {useStore} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import {useShare} from '../../../hooks/useShare';
import {buildTextFile} from '../../../services/exports/textFile';
import {formatAbsoluteTimestamp} from '../../../utils/dates';
import {formatCount} from '../../../utils/numberFormat';
import {listSalvagedFields} from './salvagedFields';

// The sheet is not virtualised, and a long document has thousands of fields.
const MAX_SHOWN_FIELD_COUNT = 200;

const buildSharedFile = ({summary, stored_text}, fields) =>
  buildTextFile({
    fileName: `${summary.title}.txt`,
    text: [
      summary.detail || summary.title,
      fields.map(({label, value}) => `${label}: ${value}`).join('\n'),
      `As stored on the phone:\n${stored_text}`,
    ].join('\n\n'),
  });

/** Shows what is readable of a corrupt `operation`, and shares that with its stored text. */
const CorruptOperationSheet = ({operation, onClose}) => {
  const store = useStore();
  const {shareFile} = useShare();
  const [salvagedFields] = useState(() =>
    listSalvagedFields(store.getState(), operation.stored_text),
  );
  const fields = [
    {label: 'Saved', value: formatAbsoluteTimestamp(operation.created_at)},
    ...salvagedFields,
  ];
  const hiddenCount = fields.length - MAX_SHOWN_FIELD_COUNT;

  const handleShare = () => shareFile(buildSharedFile(operation, fields));

  return (
    <Sheet
      title={operation.summary.title}
      onClose={onClose}
      footer={<Button icon="share-variant-outline" label="Share as text" onPress={handleShare} />}>
      <Notice
        tone="warning"
        message={
          salvagedFields.length > 0
            ? 'This is what can still be read. Some details may be missing or wrong.'
            : 'The details cannot be read. Check what you entered at this time.'
        }
      />
      <Card title={operation.summary.detail}>
        {fields.slice(0, MAX_SHOWN_FIELD_COUNT).map((field, index) => (
          <DetailLine key={index} {...field} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption">
            The shared text has {formatCount(hiddenCount, 'more detail')}.
          </Text>
        )}
      </Card>
    </Sheet>
  );
};

export default CorruptOperationSheet;
