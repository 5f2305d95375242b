import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryResult from '../../../components/QueryResult';
import RowGroup from '../../../components/RowGroup';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {useShare} from '../../../hooks/useShare';
import {selectUserBranches} from '../../../redux/selectors/company';
import {buildRequest} from '../../../services/api/requests';
import {buildPortalFile} from '../../../services/exports/portalFile';
import {addMonths, getBusinessDate} from '../../../utils/dates';
import {STATE_NAMES} from '../../../utils/gstCodes';
import {formatCount} from '../../../utils/numberFormat';

const TABLES = [
  {name: '4', description: 'Sent to job workers', icon: 'arrow-up'},
  {name: '5A', description: 'Back from the same job worker', icon: 'arrow-down'},
  {name: '5B', description: 'Back from another job worker', icon: 'truck-fast-outline'},
];

/** Returns the periods of this GST year, which starts in April, and of the one before. */
const listPeriodOptions = () => {
  const currentYear = Number(addMonths(getBusinessDate(), -3).slice(0, 4));
  return [currentYear, currentYear - 1].flatMap(year =>
    Object.entries({
      year: `${year}–${(year + 1) % 100}`,
      first_half: `Apr–Sep ${year}`,
      second_half: `Oct–Mar ${year + 1}`,
    }).map(([period, label]) => ({value: label, label, query: {start_year: year, period}})),
  );
};

/** The last characters tell two registrations in one state apart. */
const toGstinOption = gstin => ({
  value: gstin,
  label: `${STATE_NAMES[gstin.slice(0, 2)]} ··${gstin.slice(-3)}`,
});

const Itc04Return = ({navigation, gstins}) => {
  const {shareFile} = useShare();
  const periodOptions = listPeriodOptions();
  const [gstin, setGstin] = useState(gstins[0]);
  const [periodKey, setPeriodKey] = useState(periodOptions[0].value);
  const query = {gstin, ...periodOptions.find(({value}) => value === periodKey).query};
  const result = useServerQuery(buildRequest('GET', '/itc-04', {query}));

  const handleExport = () => shareFile(buildPortalFile(result.data));

  const renderTables = ({start_date, end_date, row_counts}) => (
    <ScrollBody>
      <RowGroup>
        {TABLES.map(({name, description, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone="info"
            title={`Table ${name}`}
            subtitle={description}
            value={formatCount(row_counts[name], 'row')}
            onPress={() =>
              navigation.push('Report', {
                name: `itc-04-table-${name.toLowerCase()}`,
                filters: {gstin, from: start_date, to: end_date},
              })
            }
          />
        ))}
      </RowGroup>
      <Notice
        icon="information-outline"
        message="Above ₹5 crore of turnover, file each half year, by 25 October and 25 April. Otherwise file once a year, by 25 April."
      />
    </ScrollBody>
  );

  // A stored result may lack the latest challans, so it is shown but not exported.
  const isExportable = result.data && !result.error;
  return (
    <Screen
      title="ITC-04"
      subtitle={`GSTIN ${gstin}`}
      footer={
        <Button
          icon="code-json"
          label="Share JSON"
          disabled={!isExportable}
          onPress={handleExport}
        />
      }>
      {gstins.length > 1 && (
        <ChipGroup
          label="GSTIN"
          options={gstins.map(toGstinOption)}
          value={gstin}
          onChange={setGstin}
          isScrollable
        />
      )}
      <ChipGroup
        label="Period"
        options={periodOptions}
        value={periodKey}
        onChange={setPeriodKey}
        isScrollable
      />
      <QueryResult query={result}>{renderTables}</QueryResult>
    </Screen>
  );
};

const Itc04Screen = ({navigation}) => {
  const branches = useSelector(selectUserBranches);
  const gstins = [...new Set(branches.flatMap(branch => branch.gstin ?? []))];
  return gstins.length > 0 ? (
    <Itc04Return navigation={navigation} gstins={gstins} />
  ) : (
    <Screen title="ITC-04">
      <EmptyState
        icon="file-table-outline"
        title="No GSTIN"
        message="Only a business that is registered for GST files ITC-04."
      />
    </Screen>
  );
};

export default Itc04Screen;
