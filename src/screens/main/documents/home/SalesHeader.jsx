import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import Sparkline from '../../../../components/charts/Sparkline';
import {selectBranchFilter} from '../../../../redux/selectors/company';
import {selectDailySales} from '../../../../redux/selectors/salesFigures';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {formatNumber, formatRupees} from '../../../../utils/numberFormat';

const SalesComparison = ({todaySales, lastWeekSales, weekday}) => {
  const percent =
    lastWeekSales.gt(0) && todaySales.minus(lastWeekSales).times(100).div(lastWeekSales).round(0);
  return (
    <Text variant="caption" color="onDarkSecondary">
      {percent && (
        <Text variant="label" color={percent.lt(0) ? 'onDarkNegative' : 'onDarkPositive'}>
          {`${percent.lt(0) ? '▼' : '▲'} ${formatNumber(percent.abs())}% `}
        </Text>
      )}
      {percent ? `on last ${weekday}` : `No sales last ${weekday}`}
    </Text>
  );
};

const SalesHeader = () => {
  const navigation = useNavigation();
  // As a selector, the date moves on with the first sync after midnight.
  const today = useSelector(() => getBusinessDate());
  const dailySales = useSelector(state => selectDailySales(state, today));
  const branchId = useSelector(selectBranchFilter)?.id;
  const todaySales = dailySales.at(-1);

  const handlePress = () =>
    navigation.navigate('DocumentList', {
      kind: 'INVOICE',
      branchId,
      dateFrom: today,
      dateTo: today,
    });

  return (
    <Touchable onPress={handlePress}>
      <Stack isRow>
        <Stack isFlexible gap="none">
          <Text variant="caption" color="onDarkSecondary">
            Today's sales
          </Text>
          <Text variant="display" color="onDark" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(todaySales)}
          </Text>
          <SalesComparison
            todaySales={todaySales}
            lastWeekSales={dailySales[0]}
            weekday={formatDate(today, 'dddd')}
          />
        </Stack>
        <Sparkline values={dailySales.map(Number)} />
      </Stack>
    </Touchable>
  );
};

export default SalesHeader;
