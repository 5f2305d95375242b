import {useContext} from 'react';
import TotalsCard from '../TotalsCard';
import LinesSection from './LinesSection';
import SourceSection from './SourceSection';
import {PreviewContext} from './useDocumentPreview';

/** The part of every editor that renders again when a line changes. */
const DocumentLines = () => {
  const preview = useContext(PreviewContext);
  return (
    <>
      <SourceSection preview={preview} />
      <LinesSection preview={preview} />
      <TotalsCard document={preview.document} />
    </>
  );
};

export default DocumentLines;
