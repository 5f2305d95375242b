import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import MenuRows from '../../../components/MenuRows';
import MenuSections from '../../../components/MenuSections';
import MenuTiles from '../../../components/MenuTiles';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SyncBadge from '../../../components/SyncBadge';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useMenu} from '../../../hooks/useMenu';
import {selectCompany} from '../../../redux/selectors/company';

const MoreScreen = () => {
  const company = useSelector(selectCompany);
  const tiles = useMenu('moreTiles');
  const rows = useMenu('moreRows');
  const {isTablet} = useBreakpoint();
  const splitIndex = isTablet ? Math.ceil(rows.length / 2) : rows.length;

  return (
    <Screen title="More" subtitle={company.name} actions={<SyncBadge />}>
      <ScrollBody>
        <MenuTiles entries={tiles} columnCount={isTablet ? 6 : 3} />
        <MenuSections menu="moreSections" />
        <Columns>
          <MenuRows entries={rows.slice(0, splitIndex)} />
          {splitIndex < rows.length && <MenuRows entries={rows.slice(splitIndex)} />}
        </Columns>
      </ScrollBody>
    </Screen>
  );
};

export default MoreScreen;
