import {useStore} from 'react-redux';
import {useShare} from '../../../../hooks/useShare';
import {selectBranch, selectCompany, selectLocation} from '../../../../redux/selectors/company';
import {listPrintedValues} from '../../../../redux/selectors/customFields';
import {listSourceDocuments} from '../../../../redux/selectors/documents';
import {selectItem} from '../../../../redux/selectors/items';
import {selectParty} from '../../../../redux/selectors/parties';
import {
  listCopyLabels,
  renderDocumentPdf,
} from '../../../../services/pdf/documents/renderDocumentPdf';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';
import {PENDING_NUMBER} from '../../../../utils/documents';

/** `shareCopiesAction` exists only for a document that is printed in several marked copies. */
export const useDocumentSharing = document => {
  const store = useStore();
  const {sharePdf} = useShare();
  const copyLabels = listCopyLabels(document);

  const shareCopies = labels => {
    const state = store.getState();
    const context = {
      document,
      company: selectCompany(state),
      branch: selectBranch(state, document.branch_id),
      fromLocation: selectLocation(state, document.from_location_id),
      toLocation: selectLocation(state, document.to_location_id),
      sources: listSourceDocuments(state, document),
      customValues: [
        ...listPrintedValues(state, 'documents', document),
        ...listPrintedValues(state, 'parties', selectParty(state, document.party_id)),
      ],
      lineCustomValues: document.lines.map(line =>
        listPrintedValues(state, 'items', selectItem(state, line.item_id)),
      ),
    };
    const fileName = `${DOCUMENT_KINDS[document.kind].label} ${document.number === PENDING_NUMBER ? 'draft' : document.number}`;
    return sharePdf({fileName, html: renderDocumentPdf(context, labels)});
  };

  return {
    shareAction: {
      label: 'Share PDF',
      icon: 'share-variant-outline',
      onPress: () => shareCopies(copyLabels.slice(0, 1)),
    },
    shareCopiesAction: copyLabels.length > 1 && {
      label: `Share ${copyLabels.length} copies to print`,
      icon: 'printer-outline',
      onPress: () => shareCopies(copyLabels),
    },
  };
};
