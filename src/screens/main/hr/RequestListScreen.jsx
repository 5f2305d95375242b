import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SyncBadge from '../../../components/SyncBadge';
import {selectEmployeesById} from '../../../redux/selectors/employees';
import {toOptions} from '../../../utils/collections';
import {isPending} from '../../../utils/hr';

const VIEW_OPTIONS = toOptions({pending: 'Waiting', approved: 'Approved', all: 'All'});
const EMPTY_VIEW_TITLES = {pending: 'Nothing to approve', approved: 'Nothing approved yet'};

/** The team's leave requests or corrections, by status. Other props go to the RecordList. */
const RequestListScreen = ({title, requests, renderRequest, empty, ...listProps}) => {
  const employeesById = useSelector(selectEmployeesById);
  const [view, setView] = useState('pending');
  const records = requests.filter(
    request =>
      employeesById.has(request.employee_id) && (view === 'all' || view === request.status),
  );

  return (
    <Screen
      title={title}
      subtitle={`${requests.filter(isPending).length} waiting`}
      actions={<SyncBadge />}>
      <ChipGroup
        label="Status"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        isScrollable
      />
      <RecordList
        records={records}
        renderRow={request => renderRequest(request, employeesById.get(request.employee_id))}
        empty={{...empty, title: EMPTY_VIEW_TITLES[view] ?? empty.title}}
        hasSeparateCards
        {...listProps}
      />
    </Screen>
  );
};

export default RequestListScreen;
