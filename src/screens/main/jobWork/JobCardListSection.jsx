import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import RowGroup from '../../../components/RowGroup';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {useSearch} from '../../../hooks/useSearch';
import {
  selectIsBillable,
  selectJobCards,
  selectOpenJobCards,
} from '../../../redux/selectors/jobCards';
import {buildRequest} from '../../../services/api/requests';
import {getBusinessDate} from '../../../utils/dates';
import {findDueBadge, findExpiringLine, isCardOpen, searchJobCards} from '../../../utils/jobCards';
import CountTabs from '../production/CountTabs';
import JobCardDetailScreen from './JobCardDetailScreen';
import JobCardRow from './JobCardRow';

const useCardViews = allCards => {
  const openCards = useSelector(selectOpenJobCards);
  const billableCards = useSelector(
    useCallback(state => allCards.filter(card => selectIsBillable(state, card)), [allCards]),
    shallowEqual,
  );
  const today = getBusinessDate();
  return useMemo(() => {
    const isDue = card => findDueBadge(card, today) || findExpiringLine(card, today);
    return [
      ['open', 'Open', openCards],
      ['due', 'Due', openCards.filter(isDue)],
      ['unbilled', 'To bill', billableCards],
      ['closed', 'Closed', allCards.filter(card => !isCardOpen(card))],
    ].map(([value, label, cards]) => ({value, label, cards, count: cards.length}));
  }, [allCards, openCards, billableCards, today]);
};

const JobCardListSection = ({query}) => {
  const navigation = useNavigation();
  const allCards = useSelector(selectJobCards);
  const views = useCardViews(allCards);
  const matches = useSearch(searchJobCards, allCards, query);
  const canCreateCard = usePermission('job_card.create');
  const olderRecords = useOlderRecords('job_cards', buildRequest('GET', '/job-cards'));
  const {paneParams, openDetail} = useDetailPane('JobCardDetail');
  const [viewKey, setViewKey] = useState('open');
  const hasCards = allCards.length > 0;

  const renderRow = card => (
    <JobCardRow
      card={card}
      isSelected={card.id === paneParams?.jobCardId}
      onPress={() => openDetail({jobCardId: card.id})}
    />
  );

  const header = hasCards && !query && (
    <>
      <RowGroup>
        <ListRow
          icon="account-hard-hat-outline"
          title="Job workers"
          subtitle="Material held, rates and performance"
          onPress={() => navigation.navigate('JobWorkerList')}
        />
      </RowGroup>
      <CountTabs label="Show" options={views} value={viewKey} onChange={setViewKey} />
    </>
  );

  return (
    <ListDetailLayout
      detailScreen={JobCardDetailScreen}
      paneParams={paneParams}
      isEmpty={!hasCards}>
      <RecordList
        records={query ? matches : views.find(view => view.value === viewKey).cards}
        renderRow={renderRow}
        header={header}
        isFiltered={Boolean(query)}
        olderRecords={query || viewKey === 'closed' ? olderRecords : undefined}
        empty={{
          icon: 'truck-outline',
          title: hasCards ? 'No job cards here' : 'No job cards yet',
          message: 'Track material you send out for processing.',
        }}
        createLabel="New job card"
        onCreate={canCreateCard ? () => navigation.navigate('JobCardForm') : undefined}
      />
    </ListDetailLayout>
  );
};

export default JobCardListSection;
