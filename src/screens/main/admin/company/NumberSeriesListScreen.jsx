import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import QueryResult from '../../../../components/QueryResult';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import Section from '../../../../components/Section';
import SyncBadge from '../../../../components/SyncBadge';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {WAITING_TO_SYNC_BADGE} from '../../../../hooks/useSyncBadge';
import {selectNumberSeriesById} from '../../../../redux/selectors/company';
import {buildRequest} from '../../../../services/api/requests';
import {groupRecords, sortRecords} from '../../../../utils/collections';
import {formatNumber} from '../../../../utils/numberFormat';
import {formatSeriesNumber, getSeriesKey} from '../../../../utils/numberSeries';

const NumberSeriesListScreen = ({navigation}) => {
  const query = useServerQuery(buildRequest('GET', '/number-series'));
  const seriesById = useSelector(selectNumberSeriesById);

  const renderRow = confirmedSeries => {
    const key = getSeriesKey(confirmedSeries);
    const series = {...confirmedSeries, ...seriesById.get(key)};
    const issuedCount = series.next_number - series.starting_number;
    const badge =
      issuedCount > 0
        ? {label: `${formatNumber(issuedCount)} issued`, tone: 'success'}
        : {label: 'Not used yet'};
    return (
      <ListRow
        key={key}
        title={series.label}
        subtitle={`Next: ${formatSeriesNumber(series.prefix, series.start_year, series.next_number)}`}
        badge={seriesById.has(key) ? WAITING_TO_SYNC_BADGE : badge}
        onPress={() => navigation.navigate('NumberSeriesForm', {series})}
      />
    );
  };

  const renderGroups = items =>
    sortRecords(
      [...groupRecords(items, ({gstin}) => (gstin ? `GSTIN ${gstin}` : 'Other series'))],
      ([title]) => title,
    ).map(([title, rows]) => (
      <Section key={title} title={title}>
        <RowGroup>{rows.map(renderRow)}</RowGroup>
      </Section>
    ));

  return (
    <Screen title="Number series" subtitle="This financial year" actions={<SyncBadge />}>
      <QueryResult query={query}>
        {({items}) => <ScrollBody>{renderGroups(items)}</ScrollBody>}
      </QueryResult>
    </Screen>
  );
};

export default NumberSeriesListScreen;
