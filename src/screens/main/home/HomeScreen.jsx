import {RefreshControl} from 'react-native';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Grid from '../../../components/Grid';
import MenuSections from '../../../components/MenuSections';
import MenuTiles from '../../../components/MenuTiles';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import SyncBadge from '../../../components/SyncBadge';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useMenu} from '../../../hooks/useMenu';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {selectCompany} from '../../../redux/selectors/company';
import AttentionSection from './AttentionSection';
import BranchSwitch from './BranchSwitch';

const MAX_UNSPLIT_CARD_COUNT = 6;
const LEADING_CARD_COUNT = 4;

const renderEntry = ({key, component: Component}) => <Component key={key} />;

const HomeScreen = () => {
  const company = useSelector(selectCompany);
  const refreshProps = useSyncRefresh();
  const {isTablet} = useBreakpoint();
  const quickActionCount = isTablet ? 8 : 4;
  const quickActions = useMenu('quickActions').slice(0, quickActionCount);
  const [header] = useMenu('homeHeader');
  const cards = useMenu('homeCards').map(renderEntry);
  const sections = useMenu('homeSections').map(renderEntry);
  const SectionLayout = isTablet ? Columns : Stack;
  // A longer grid would push "Needs you" off the first screen.
  const splitIndex = cards.length > MAX_UNSPLIT_CARD_COUNT ? LEADING_CARD_COUNT : cards.length;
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
      header={header && renderEntry(header)}>
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        <MenuSections menu="homeLeadingSections" />
        <MenuTiles entries={quickActions} columnCount={quickActionCount} isCompact />
        {cards.length > 0 && <Grid>{cards.slice(0, splitIndex)}</Grid>}
        <SectionLayout gap={isTablet ? 'xl' : 'md'}>
          <AttentionSection />
          {sections.length > 0 && <Stack>{sections}</Stack>}
        </SectionLayout>
        {splitIndex < cards.length && (
          <Section title="More figures">
            <Grid>{cards.slice(splitIndex)}</Grid>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default HomeScreen;
