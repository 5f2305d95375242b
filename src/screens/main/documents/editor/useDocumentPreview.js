import {createContext, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {createLineBuilder} from '../../../../redux/operations/documentLines';
import {attachLines, buildDocumentHeader} from '../../../../redux/operations/documentRecord';
import {listSourceIds} from '../../../../utils/documents';

// Typing in any other field, such as the notes, recalculates nothing.
const WATCHED_HEADER_FIELDS = [
  'kind',
  'party_id',
  'branch_id',
  'date',
  'place_of_supply',
  'from_location_id',
  'to_location_id',
  'is_tax_inclusive',
  'is_reverse_charge',
  'is_under_lut',
  'is_stock_return',
];

export const PreviewContext = createContext(null);

/**
 * Returns the `preview` that the editor's sections share: `document` is the record that the form
 * would save now, and `buildLine(input)` completes one line of it. Lines are cached by their
 * input, so an edit recalculates and renders only its own line. `header` is `document` without its
 * lines and totals, and keeps its identity through such an edit.
 */
export const useDocumentPreview = ({control}, state, storedDocument) => {
  const [inputs, ...headerValues] = useWatch({control, name: ['lines', ...WATCHED_HEADER_FIELDS]});
  const headerJson = JSON.stringify({
    ...Object.fromEntries(WATCHED_HEADER_FIELDS.map((name, index) => [name, headerValues[index]])),
    is_opening: storedDocument?.is_opening,
    has_series_number: storedDocument?.has_series_number,
    branch_gstin: storedDocument?.branch_gstin,
    source_doc_id: listSourceIds({lines: inputs})[0] ?? null,
  });

  const {header, buildLine} = useMemo(() => {
    const builtHeader = buildDocumentHeader(state, JSON.parse(headerJson));
    const buildUncachedLine = createLineBuilder(state, builtHeader, storedDocument?.lines);
    const linesByInput = {};
    return {
      header: builtHeader,
      buildLine: input => (linesByInput[JSON.stringify(input)] ??= buildUncachedLine(input)),
    };
  }, [state, headerJson, storedDocument]);

  return {
    state,
    storedDocument,
    header,
    buildLine,
    document: attachLines(state, header, inputs.map(buildLine)),
  };
};
