import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import FigureRow from '../../../../components/FigureRow';
import ListRow from '../../../../components/ListRow';
import ProgressLine from '../../../../components/ProgressLine';
import Screen from '../../../../components/Screen';
import Stack from '../../../../components/Stack';
import TableImportBody from '../../../../components/imports/TableImportBody';
import {useTableImport} from '../../../../hooks/useTableImport';
import {selectDefaultBranch, selectUserBranches} from '../../../../redux/selectors/company';
import {importPunches} from '../../../../redux/thunks/punchImport';
import {DEVICE_LOG_MAPPINGS, PUNCH_FIELDS} from '../../../../services/imports/punchFields';
import {parsePunchTable} from '../../../../services/imports/punchFile';
import {showErrorToast, showSuccessToast} from '../../../../services/toasts';
import {toRecordOptions} from '../../../../utils/collections';
import {formatDate, formatTime, getBusinessDate} from '../../../../utils/dates';
import {formatNumber} from '../../../../utils/numberFormat';

const INTRO = {
  icon: 'fingerprint',
  title: "Bring in the device's punches",
  message:
    'Choose its log or report as it is: a .dat, CSV or Excel file with IDs, dates and times.',
};

const renderRecord = ({deviceUserId, timestamps}) => (
  <ListRow
    title={`Device ID ${deviceUserId}`}
    subtitle={timestamps.map(formatTime).join(', ')}
    valueDetail={formatDate(getBusinessDate(timestamps[0]))}
  />
);

const listFigures = records => {
  const timestamps = records.flatMap(record => record.timestamps);
  const dates = [...new Set(timestamps.map(timestamp => timestamp.slice(0, 10)))].sort();
  return [
    {label: 'Punches', value: formatNumber(timestamps.length)},
    {
      label: 'People',
      value: formatNumber(new Set(records.map(record => record.deviceUserId)).size),
    },
    {label: 'From', value: formatDate(dates[0], 'D MMM')},
    {label: 'To', value: formatDate(dates.at(-1), 'D MMM')},
  ];
};

const PunchImportScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const branches = useSelector(selectUserBranches);
  const [branchId, setBranchId] = useState(useSelector(selectDefaultBranch).id);
  const [progress, setProgress] = useState(null);
  const tableImport = useTableImport({
    fields: PUNCH_FIELDS,
    parseTable: parsePunchTable,
    savedMappings: DEVICE_LOG_MAPPINGS,
  });
  const {records} = tableImport;
  const figures = useMemo(() => listFigures(records), [records]);

  const handleImport = async () => {
    if (!(await tableImport.confirmImport())) {
      return;
    }
    try {
      const counts = await dispatch(importPunches(records, branchId, setProgress));
      showSuccessToast('Punches imported');
      if (navigation.isFocused()) {
        navigation.replace('UnmatchedDeviceIds', {counts});
      }
    } catch (error) {
      setProgress(null);
      showErrorToast(`${error.message} It is safe to import this file again.`);
    }
  };

  const footer = records.length > 0 && (
    <Stack>
      {progress !== null && <ProgressLine label="Importing" fraction={progress} />}
      <Button label="Import punches" onPress={handleImport} />
    </Stack>
  );

  return (
    <Screen title="Biometric import" footer={footer}>
      <TableImportBody tableImport={tableImport} intro={INTRO} renderRecord={renderRecord}>
        <Card>
          <FigureRow figures={figures} />
        </Card>
        {branches.length > 1 && (
          <Card title="Where is this device?">
            <ChipGroup
              label="Branch"
              options={toRecordOptions(branches)}
              value={branchId}
              onChange={setBranchId}
            />
          </Card>
        )}
      </TableImportBody>
    </Screen>
  );
};

export default PunchImportScreen;
