import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import FigureRow from '../../../components/FigureRow';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {selectOutboxMessages} from '../../../redux/selectors/reminders';
import {buildRequest} from '../../../services/api/requests';
import {formatNumber} from '../../../utils/numberFormat';
import {hasDeliveryProblem} from '../../../utils/reminders';
import {createSearch} from '../../../utils/search';
import ChannelNotice from './ChannelNotice';
import MessageDetailScreen from './MessageDetailScreen';
import MessageRow from './MessageRow';

const COUNTED_VIEWS = [
  {value: 'problems', label: 'Problems', includes: hasDeliveryProblem},
  {value: 'queued', label: 'Waiting', includes: ({status}) => status === 'queued'},
  {value: 'sent', label: 'Sent', includes: ({status}) => status === 'sent'},
];
const VIEWS = [{value: 'all', label: 'All', includes: () => true}, ...COUNTED_VIEWS];

const searchMessages = createSearch(message => [message.recipient_name, message.address]);

const DeliveryLogScreen = () => {
  const allMessages = useSelector(selectOutboxMessages);
  const olderRecords = useOlderRecords('outbox_messages', buildRequest('GET', '/outbox-messages'));
  const {paneParams, openDetail} = useDetailPane('MessageDetail');
  const [query, setQuery] = useState('');
  const [view, setView] = useState('all');
  const messages = useMemo(() => {
    const {includes} = VIEWS.find(({value}) => value === view);
    return searchMessages(allMessages, query).filter(includes);
  }, [allMessages, query, view]);

  const figures = COUNTED_VIEWS.map(({label, includes}) => ({
    label,
    value: formatNumber(allMessages.filter(includes).length),
  }));
  const header = (
    <>
      <ChannelNotice />
      {allMessages.length > 0 && (
        <Card title="Recent messages">
          <FigureRow figures={figures} />
        </Card>
      )}
    </>
  );

  const renderRow = message => (
    <MessageRow
      message={message}
      isSelected={message.id === paneParams?.messageId}
      onPress={() => openDetail({messageId: message.id})}
    />
  );

  return (
    <Screen
      title="Delivery log"
      actions={<SyncBadge />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder="Name, e-mail or phone" />
      }
      isWide>
      <ChipGroup label="Status" options={VIEWS} value={view} onChange={setView} isScrollable />
      <ListDetailLayout
        detailScreen={MessageDetailScreen}
        paneParams={paneParams}
        isEmpty={allMessages.length === 0}>
        <RecordList
          records={messages}
          renderRow={renderRow}
          header={header}
          olderRecords={olderRecords}
          isFiltered={allMessages.length > 0}
          empty={{
            icon: 'email-fast-outline',
            title: 'No messages yet',
            message: 'Reminders go only to parties who agree. Turn them on when you edit a party.',
          }}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default DeliveryLogScreen;
