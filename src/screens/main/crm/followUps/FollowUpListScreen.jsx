import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import HeaderButton from '../../../../components/HeaderButton';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {selectOwnFollowUps, selectTeamFollowUps} from '../../../../redux/selectors/leads';
import {FOLLOW_UP_GROUPS} from '../../../../utils/leads';
import LeadDetailScreen from '../leads/LeadDetailScreen';
import FollowUpCard from './FollowUpCard';

const GROUP_KEYS = Object.keys(FOLLOW_UP_GROUPS);
const EMPTY_TITLES = {
  overdue: 'Nothing is overdue',
  today: 'Nothing is due today',
  upcoming: 'Nothing is planned',
};

const FollowUpListScreen = () => {
  const [showsTeam, setShowsTeam] = useState(false);
  const groups = useSelector(showsTeam ? selectTeamFollowUps : selectOwnFollowUps);
  const [groupKey, setGroupKey] = useState(
    () => GROUP_KEYS.find(key => groups[key].length > 0) ?? 'today',
  );
  const {paneParams, openDetail} = useDetailPane('LeadDetail');
  const groupOptions = GROUP_KEYS.map(key => ({
    value: key,
    label: `${FOLLOW_UP_GROUPS[key].label} · ${groups[key].length}`,
  }));

  const renderRow = lead => (
    <FollowUpCard
      lead={lead}
      isSelected={lead.id === paneParams?.leadId}
      onOpenLead={() => openDetail({leadId: lead.id})}
    />
  );

  const actions = (
    <>
      <SyncBadge />
      <HeaderButton
        icon={showsTeam ? 'account-outline' : 'account-group-outline'}
        label={showsTeam ? 'Show only mine' : 'Show the whole team'}
        onPress={() => setShowsTeam(!showsTeam)}
      />
    </>
  );

  return (
    <Screen
      title="Follow-ups"
      subtitle={showsTeam ? 'The whole team' : 'Your leads'}
      actions={actions}
      isWide>
      <ChipGroup
        label="Due"
        options={groupOptions}
        value={groupKey}
        onChange={setGroupKey}
        isScrollable
      />
      <ListDetailLayout
        detailScreen={LeadDetailScreen}
        paneParams={paneParams}
        isEmpty={groups[groupKey].length === 0}>
        <RecordList
          records={groups[groupKey]}
          renderRow={renderRow}
          hasSeparateCards
          empty={{
            icon: 'calendar-check-outline',
            title: EMPTY_TITLES[groupKey],
            message: 'Open a lead to plan its next call or visit.',
          }}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default FollowUpListScreen;
