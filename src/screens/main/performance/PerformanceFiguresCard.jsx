import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import FigureRow from '../../../components/FigureRow';
import QueryResult from '../../../components/QueryResult';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {chartColors} from '../../../theme';
import {formatDuration} from '../../../utils/dates';
import {formatNumber} from '../../../utils/numberFormat';
import {usePerformanceFigures} from './usePerformance';

const formatShare = percent => (percent === null ? '–' : `${formatNumber(percent)}%`);

const renderCard = figures => (
  <Card>
    <FigureRow
      figures={[
        {label: 'Attendance', value: formatShare(figures.attendance_pct)},
        {label: 'Days absent', value: formatNumber(figures.absent_days)},
        {label: 'Late marks', value: formatNumber(figures.late_count)},
      ]}
    />
    <SegmentedBar
      segments={[{fraction: Number(figures.attendance_pct) / 100, color: chartColors.green}]}
    />
    <FigureRow
      figures={[
        {label: 'Good output', value: formatNumber(figures.good_qty)},
        {label: 'Rejected', value: formatNumber(figures.rejected_qty)},
        {label: 'Rejection', value: formatShare(figures.rejection_pct)},
      ]}
    />
    <Divider isInset={false} />
    <FigureRow
      figures={[
        {label: 'On machines', value: formatDuration(Math.round(figures.machine_minutes))},
        {label: 'Overtime', value: formatDuration(Number(figures.overtime_minutes))},
        {label: 'Piece work', value: formatNumber(figures.piece_qty)},
      ]}
    />
  </Card>
);

/** Attendance and shop-floor figures. `period` is `{employee_id, start_date, end_date}`. */
const PerformanceFiguresCard = ({period}) => (
  <QueryResult isInline subject="Attendance and output" query={usePerformanceFigures(period)}>
    {renderCard}
  </QueryResult>
);

export default PerformanceFiguresCard;
