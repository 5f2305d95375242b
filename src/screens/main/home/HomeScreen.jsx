import {RefreshControl} from 'react-native';
import {useSelector} from 'react-redux';
import Grid from '../../../components/Grid';
import MenuSections from '../../../components/MenuSections';
import MenuTiles from '../../../components/MenuTiles';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SyncBadge from '../../../components/SyncBadge';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useMenu} from '../../../hooks/useMenu';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {selectCompany} from '../../../redux/selectors/company';
import AttentionSection from './AttentionSection';
import BranchSwitch from './BranchSwitch';

const HomeScreen = () => {
  const company = useSelector(selectCompany);
  const refreshProps = useSyncRefresh();
  const quickActionCount = useBreakpoint().isTablet ? 8 : 4;
  const quickActions = useMenu('quickActions').slice(0, quickActionCount);
  const hasCards = useMenu('homeCards').length > 0;
  const actions = (
    <>
      <SyncBadge />
      <MenuSections menu="homeActions" />
    </>
  );

  return (
    <Screen
      title={company.name}
      subtitle={<BranchSwitch />}
      actions={actions}
      header={<MenuSections menu="homeHeader" />}>
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        <MenuTiles entries={quickActions} columnCount={quickActionCount} isCompact />
        {hasCards && (
          <Grid>
            <MenuSections menu="homeCards" />
          </Grid>
        )}
        <AttentionSection />
        <MenuSections menu="homeSections" />
      </ScrollBody>
    </Screen>
  );
};

export default HomeScreen;
