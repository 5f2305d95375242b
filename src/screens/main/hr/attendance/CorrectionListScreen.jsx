import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectCorrections} from '../../../../redux/selectors/attendance';
import {buildRequest} from '../../../../services/api/requests';
import RequestListScreen from '../RequestListScreen';
import CorrectionCard from './CorrectionCard';

const CorrectionListScreen = () => (
  <RequestListScreen
    title="Corrections"
    requests={useSelector(selectCorrections)}
    olderRecords={useOlderRecords(
      'attendance_corrections',
      buildRequest('GET', '/attendance-corrections'),
    )}
    renderRequest={(correction, employee) => (
      <CorrectionCard correction={correction} employee={employee} />
    )}
    empty={{
      icon: 'clock-edit-outline',
      title: 'No corrections yet',
      message: 'Employees who miss a punch ask for one from their calendar.',
    }}
  />
);

export default CorrectionListScreen;
