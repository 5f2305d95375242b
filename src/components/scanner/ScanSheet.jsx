import Sheet from '../Sheet';
import BarcodeScanner from './BarcodeScanner';

/** Scans one code, and closes. */
const ScanSheet = ({title = 'Scan', inputLabel, onCode, onClose}) => {
  const handleCode = code => {
    onClose();
    onCode(code);
  };

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <BarcodeScanner inputLabel={inputLabel} onCode={handleCode} />
    </Sheet>
  );
};

export default ScanSheet;
