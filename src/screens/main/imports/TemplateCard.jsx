import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import {useShare} from '../../../hooks/useShare';
import {buildWorkbookFile} from '../../../services/exports/workbook';

const TemplateCard = ({kind, fields}) => {
  const {shareFile} = useShare();
  const columns = fields.filter(field => !field.isOmittedFromTemplate);

  const handleShare = async () => {
    const sheets = [{name: kind.label, columns, rows: [], totals: {}}];
    await shareFile(await buildWorkbookFile({fileName: `${kind.label} template`, sheets}));
  };

  return (
    <Card title="Columns that Dhuri reads">
      <Text variant="caption">
        {columns
          .map(({label, isRequired}) => (isRequired ? `${label} (needed)` : label))
          .join(', ')}
        .
      </Text>
      <Button
        variant="secondary"
        icon="microsoft-excel"
        label="Get a blank template"
        onPress={handleShare}
      />
    </Card>
  );
};

export default TemplateCard;
