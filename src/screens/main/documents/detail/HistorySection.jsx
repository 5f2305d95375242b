import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {selectRole, selectUser} from '../../../../redux/selectors/company';
import {formatTimestamp} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';

const ACTIONS = {
  submitted: {label: 'Submitted', icon: 'send-outline', tone: 'info'},
  approved: {label: 'Approved', icon: 'check-decagram-outline', tone: 'success'},
  rejected: {label: 'Rejected', icon: 'close-octagon-outline', tone: 'danger'},
  withdrawn: {label: 'Withdrawn', icon: 'undo'},
  received: {label: 'Received', icon: 'package-down', tone: 'success'},
  closed: {label: 'Closed short', icon: 'stop-circle-outline'},
  cancelled: {label: 'Cancelled', icon: 'cancel', tone: 'danger'},
};

const EventRow = ({event}) => {
  const user = useSelector(state => selectUser(state, event.user_id));
  const role = useSelector(state => selectRole(state, event.role_id));
  const {label, icon, tone} = ACTIONS[event.action];

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={user ? `${label} by ${user.name}` : label}
      subtitle={joinDetails(formatTimestamp(event.at), role?.name, event.reason)}
    />
  );
};

const HistorySection = ({events}) =>
  events.length > 0 ? (
    <Section title="Approvals and status">
      <RowGroup>
        {events.map(event => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </Section>
  ) : null;

export default HistorySection;
