import {toDecimal} from '../../utils/decimal';
import {formatCompactValue, formatValue} from '../../utils/reportValues';
import FigureRow from '../FigureRow';
import FittedText from '../FittedText';
import Stack from '../Stack';
import Text from '../Text';

const MAX_TOTAL_COUNT = 2;
// A longer figure does not fit a 360 dp screen in the display size.
const MAX_DISPLAY_LENGTH = 16;

const describeChange = ({value, previous_value, type}) => {
  const previous = toDecimal(previous_value);
  const change = toDecimal(value).minus(previous);
  if (change.eq(0)) {
    return 'Same as the previous period';
  }
  if (previous.eq(0)) {
    return 'Nothing in the previous period';
  }
  const percent = formatValue(change.div(previous).abs().times(100).round(1), 'percent');
  const previousText = formatCompactValue(previous, type);
  return `${change.gt(0) ? 'Up' : 'Down'} ${percent} from ${previousText} in the previous period`;
};

/** The headline figure of `table` for a screen's header, or its last totals if it has none. */
const ReportHeadline = ({table, periodText}) => {
  const totals = table.columns
    .filter(column => column.key in table.totals)
    .slice(-MAX_TOTAL_COUNT)
    .map(({key, label, type}) => ({label, type, value: table.totals[key]}));
  const headline = table.headline ?? (totals.length === 1 ? totals[0] : null);
  const caption = [headline?.label, periodText].filter(Boolean).join(', ');
  const figureText = headline && formatValue(headline.value, headline.type);
  const totalFigures = totals.map(({label, type, value}) => ({
    label,
    value: formatValue(value, type),
  }));

  return (
    <Stack gap={!headline && totals.length > 0 ? 'sm' : 'none'}>
      <Text variant="caption" color="onDarkSecondary">
        {caption.charAt(0).toUpperCase() + caption.slice(1)}
      </Text>
      {headline ? (
        <FittedText
          variant={figureText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          color="onDark">
          {figureText}
        </FittedText>
      ) : (
        <FigureRow isOnDark figures={totalFigures} />
      )}
      {headline?.previous_value ? (
        <Text variant="caption" color="onDarkSecondary">
          {describeChange(headline)}
        </Text>
      ) : null}
    </Stack>
  );
};

export default ReportHeadline;
