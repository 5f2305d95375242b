import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import TextField from '../../../../components/forms/TextField';
import {DOCUMENT_KINDS, POSTING_KINDS} from '../../../../utils/documentKinds';
import {MAX_LENGTHS} from '../../../../utils/validation';
import TransportFields from './TransportFields';

/** The rare fields that every editor has, after the editor's own `children`. */
const MoreDetailsSection = ({kind, children}) => {
  const hasTransport = POSTING_KINDS.has(kind);
  const hasTerms = DOCUMENT_KINDS[kind].side !== null;
  const summary = ['Notes', hasTerms && 'terms, tax options', hasTransport && 'transport']
    .filter(Boolean)
    .join(', ');

  return (
    <CollapsibleSection summary={summary}>
      {children}
      {hasTransport && <TransportFields />}
      {hasTerms && (
        <TextField
          name="terms"
          label="Terms and conditions"
          maxLength={MAX_LENGTHS.longText}
          multiline
        />
      )}
      <TextField
        name="notes"
        label="Notes"
        hint="Printed on the PDF."
        maxLength={MAX_LENGTHS.note}
        multiline
      />
    </CollapsibleSection>
  );
};

export default MoreDetailsSection;
