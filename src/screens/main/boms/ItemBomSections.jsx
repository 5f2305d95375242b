import {useState} from 'react';
import {useSelector} from 'react-redux';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectActiveBomsByItemId, selectBomsUsingItem} from '../../../redux/selectors/boms';
import BomRow from './BomRow';

const COLLAPSED_ROW_COUNT = 5;

const BomSection = ({title, boms = []}) => {
  const getOpener = useRecordOpener();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const handleShowAll = boms.length > rowCount ? () => setRowCount(Infinity) : undefined;
  return (
    boms.length > 0 && (
      <Section title={title} actionLabel="See all" onAction={handleShowAll}>
        <RowGroup>
          {boms.slice(0, rowCount).map(bom => (
            <BomRow key={bom.id} bom={bom} onPress={getOpener('bom', bom.id)} />
          ))}
        </RowGroup>
      </Section>
    )
  );
};

export const WhereUsedSection = ({item}) => (
  <BomSection title="Used in" boms={useSelector(state => selectBomsUsingItem(state, item.id))} />
);

const ItemBomSections = ({item}) => (
  <>
    <BomSection title="BOMs" boms={useSelector(selectActiveBomsByItemId).get(item.id)} />
    <WhereUsedSection item={item} />
  </>
);

export default ItemBomSections;
