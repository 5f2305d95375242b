import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useShare} from '../../hooks/useShare';
import {selectCompany} from '../../redux/selectors/company';
import {ApiError} from '../../services/api/ApiError';
import {buildTablePdf} from '../../services/exports/tablePdf';
import {buildWorkbookFile} from '../../services/exports/workbook';
import {showErrorToast} from '../../services/toasts';
import HeaderButton from '../HeaderButton';
import ListRow from '../ListRow';
import ProgressLine from '../ProgressLine';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

const DETAIL_COLUMNS = [{key: 'detail', label: 'Details', type: 'text'}];

/**
 * A header action that shares a table as XLSX or PDF. `fetchTable()` resolves to `{columns, rows,
 * totals}` with every row. `details` holds lines of text that describe the filters.
 */
const ExportButton = ({title, details, branch, fetchTable}) => {
  const company = useSelector(selectCompany);
  const {shareFile, sharePdf} = useShare();
  const [isOpen, setIsOpen] = useState(false);
  const [progress, setProgress] = useState(null);

  const shareAsWorkbook = async table => {
    const detailRows = [company.name, title, ...details].map(detail => ({detail}));
    const sheets = [
      {...table, name: title},
      {name: 'Filters', columns: DETAIL_COLUMNS, rows: detailRows},
    ];
    await shareFile(await buildWorkbookFile({fileName: title, sheets, onProgress: setProgress}));
  };

  const shareAsPdf = async table =>
    sharePdf(
      await buildTablePdf({company, branch, title, details, table, onProgress: setProgress}),
    );

  const exportTable = async shareTable => {
    setProgress(0);
    try {
      await shareTable(await fetchTable());
      setIsOpen(false);
    } catch (error) {
      showErrorToast(
        error instanceof ApiError ? error.message : 'The file could not be made. Try again.',
      );
    } finally {
      setProgress(null);
    }
  };

  return (
    <>
      <HeaderButton icon="share-variant-outline" label="Export" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Export every row" onClose={() => setIsOpen(false)}>
          {progress === null ? (
            <RowGroup>
              <ListRow
                title="Excel workbook"
                subtitle="To sort, filter and calculate"
                icon="file-excel-outline"
                iconTone="success"
                onPress={() => exportTable(shareAsWorkbook)}
              />
              <ListRow
                title="PDF"
                subtitle="To print or send"
                icon="file-pdf-box"
                iconTone="danger"
                onPress={() => exportTable(shareAsPdf)}
              />
            </RowGroup>
          ) : (
            <ProgressLine label="Preparing the file" fraction={progress} />
          )}
        </Sheet>
      )}
    </>
  );
};

export default ExportButton;
