import Card from '../Card';
import Notice from '../Notice';
import AxisChart from './AxisChart';
import DonutChart from './DonutChart';

/**
 * `chart` is `{kind: 'bar' | 'line' | 'donut', title, series, points, type}`. `series` holds names,
 * each point is `{label, values}` with one value per series, and `type` is a report column type.
 * `getOpener(point)` returns the function that opens the records behind a point, if there is one.
 */
const ChartCard = ({chart, getOpener}) => {
  const Chart = chart.kind === 'donut' ? DonutChart : AxisChart;
  const hasData = chart.points.some(point => point.values.some(value => Number(value) !== 0));
  return (
    <Card title={chart.title}>
      {hasData ? (
        <Chart chart={chart} getOpener={getOpener} />
      ) : (
        <Notice icon="chart-box-outline" message="Nothing to chart for this period." />
      )}
    </Card>
  );
};

export default ChartCard;
