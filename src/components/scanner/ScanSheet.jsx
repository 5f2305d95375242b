import Sheet from '../Sheet';
import BarcodeScanner from './BarcodeScanner';

/** Scans one code, and closes. */
const ScanSheet = ({title = 'Scan', onCode, onClose}) => {
  const handleCode = code => {
    onClose();
    onCode(code);
  };

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <BarcodeScanner onCode={handleCode} />
    </Sheet>
  );
};

export default ScanSheet;
