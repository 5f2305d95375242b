import {useSelector} from 'react-redux';
import MenuTiles from '../../../../components/MenuTiles';
import Section from '../../../../components/Section';
import Sheet from '../../../../components/Sheet';
import {selectCreatableKinds} from '../../../../redux/selectors/documents';
import {groupRecords} from '../../../../utils/collections';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';

const SIDE_LABELS = {sales: 'Sell', purchase: 'Buy'};

const toMenuEntry = kind => {
  const {label, icon} = DOCUMENT_KINDS[kind];
  return {label, icon, screen: 'DocumentEditor', params: {kind}};
};

const NewDocumentSheet = ({onClose}) => {
  const kindsByTitle = groupRecords(
    useSelector(selectCreatableKinds),
    kind => SIDE_LABELS[DOCUMENT_KINDS[kind].side] ?? 'Stock',
  );

  return (
    <Sheet title="New document" onClose={onClose}>
      {[...kindsByTitle].map(([title, kinds]) => (
        <Section key={title} title={title}>
          <MenuTiles entries={kinds.map(toMenuEntry)} hasFixedColumns isCompact onOpen={onClose} />
        </Section>
      ))}
    </Sheet>
  );
};

export default NewDocumentSheet;
