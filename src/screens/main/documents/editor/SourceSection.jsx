import {useRoute} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import Notice from '../../../../components/Notice';
import ChoiceField from '../../../../components/forms/ChoiceField';
import {
  listSourceDocuments,
  selectDocument,
  selectOpenDocuments,
  selectPartyDocuments,
} from '../../../../redux/selectors/documents';
import {groupRecords} from '../../../../utils/collections';
import {NOTE_KINDS, getKindNoun} from '../../../../utils/documentKinds';
import {canFollowSource, isIssued, listSourceIds} from '../../../../utils/documents';
import {formatCount} from '../../../../utils/numberFormat';
import SourceLinesSheet from './SourceLinesSheet';
import {toInheritedFormValues} from './documentFormValues';

const NOTE_PURPOSE_OPTIONS = [
  {value: true, label: 'Goods returned'},
  {value: false, label: 'Rate difference'},
];

/** A note can follow a settled bill too. A requisition has no party, and a transfer any origin. */
const listConvertibleDocuments = (state, {kind, party_id, branch_id, to_location_id}) => {
  const documents = NOTE_KINDS.has(kind)
    ? selectPartyDocuments(state, party_id).filter(isIssued)
    : selectOpenDocuments(state);
  return documents.filter(
    source =>
      canFollowSource({kind, party_id}, source) &&
      (kind === 'TRANSFER'
        ? source.to_location_id === to_location_id
        : source.branch_id === branch_id),
  );
};

const countByKind = documents =>
  [...groupRecords(documents, ({kind}) => kind)]
    .map(([kind, group]) => formatCount(group.length, getKindNoun(kind)))
    .join(' and ');

const describeSources = sources =>
  sources.length === 1
    ? `From ${getKindNoun(sources[0].kind)} ${sources[0].number}`
    : `From ${countByKind(sources)}`;

/**
 * Takes lines from earlier documents: part of an order, or several challans for one invoice. The
 * route's `lineSourceId` opens the choice at once, on that document.
 */
const SourceSection = ({preview}) => {
  const {state, document} = preview;
  const {kind, party_id, branch_id, to_location_id} = document;
  const {clearErrors, getValues, setValue} = useFormContext();
  const lineSource = selectDocument(state, useRoute().params.lineSourceId);
  const [sheetSources, setSheetSources] = useState(lineSource && [lineSource]);
  const convertibleDocuments = useMemo(
    () => listConvertibleDocuments(state, {kind, party_id, branch_id, to_location_id}),
    [state, kind, party_id, branch_id, to_location_id],
  );
  const isNote = NOTE_KINDS.has(kind);
  const sources = listSourceDocuments(state, document);
  const unusedDocuments = convertibleDocuments.filter(candidate => !sources.includes(candidate));
  const messages = [
    sources.length > 0 && describeSources(sources),
    unusedDocuments.length > 0 &&
      !(isNote && sources.length > 0) &&
      `Add items from ${countByKind(unusedDocuments)}`,
  ].filter(Boolean);

  const setLines = lines => {
    setValue('lines', lines, {shouldDirty: true});
    clearErrors('lines');
  };

  const handleLinesChange = lines => {
    const firstSource = sheetSources.find(({id}) => id === listSourceIds({lines})[0]);
    if (firstSource?.party_id && firstSource.id !== document.source_doc_id) {
      const fields = toInheritedFormValues(kind, firstSource);
      Object.entries(fields).forEach(([name, value]) => setValue(name, value));
    }
    setLines(lines);
  };

  // A return takes the source's rates and only its lines. A rate difference asks for each rate.
  const handlePurposeChange = isStockReturn => {
    if (isStockReturn !== document.is_stock_return) {
      setLines(
        getValues('lines')
          .filter(input => input.source_line_id)
          .map(input => ({...input, rate: null})),
      );
    }
  };

  return (
    <>
      {isNote && (
        <ChoiceField
          name="is_stock_return"
          label="Reason"
          options={NOTE_PURPOSE_OPTIONS}
          onChange={handlePurposeChange}
        />
      )}
      {messages.length > 0 && (
        <Notice
          tone="info"
          icon="link-variant"
          message={messages.join('. ')}
          onPress={() => setSheetSources([...sources, ...unusedDocuments])}
        />
      )}
      {messages.length === 0 && document.is_stock_return && (
        <Notice
          icon="information-outline"
          message="Goods are returned against the party's invoice or bill, and this phone has none."
        />
      )}
      {sheetSources && (
        <SourceLinesSheet
          preview={preview}
          sources={sheetSources}
          inputs={getValues('lines')}
          takesOneSource={isNote}
          onChange={handleLinesChange}
          onClose={() => setSheetSources(null)}
        />
      )}
    </>
  );
};

export default SourceSection;
