import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import FigureRow from '../../../../components/FigureRow';
import IconBox from '../../../../components/IconBox';
import Notice from '../../../../components/Notice';
import QueryResult from '../../../../components/QueryResult';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import StatusBadge from '../../../../components/StatusBadge';
import SyncBadge from '../../../../components/SyncBadge';
import Text from '../../../../components/Text';
import {useConfirm} from '../../../../hooks/useConfirm';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectBranch} from '../../../../redux/selectors/company';
import {sendServerRequest} from '../../../../redux/thunks/server';
import {buildRequest} from '../../../../services/api/requests';
import {showErrorToast, showSuccessToast} from '../../../../services/toasts';
import {getBusinessDate} from '../../../../utils/dates';
import {describeDateRange} from '../../../../utils/hr';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import EmployeePickerSheet from '../EmployeePickerSheet';

const formatPunchCount = count => formatCount(count, 'punch', 'punches');

const ImportCounts = ({counts}) => (
  <Card title="Import finished" accessory={<IconBox name="check" tone="success" size={28} />}>
    <FigureRow
      figures={[
        {label: 'Applied', value: formatNumber(counts.applied_count)},
        {label: 'Repeats', value: formatNumber(counts.duplicate_count)},
        {label: 'Unmatched', value: formatNumber(counts.unmatched_count)},
      ]}
    />
    {counts.locked_count > 0 && (
      <Notice
        tone="warning"
        icon="lock-outline"
        message={`Left out: ${formatPunchCount(counts.locked_count)} in months whose payroll is finalised.`}
      />
    )}
  </Card>
);

const DeviceUserCard = ({deviceUser, onDiscard, onMatch}) => {
  const branch = useSelector(state => selectBranch(state, deviceUser.branch_id));
  const period = {
    from: getBusinessDate(deviceUser.first_at),
    to: getBusinessDate(deviceUser.last_at),
  };
  return (
    <Card
      title={`Device ID ${deviceUser.device_user_id}`}
      accessory={<StatusBadge label={formatPunchCount(deviceUser.punch_count)} tone="warning" />}>
      <Text variant="caption">{joinDetails(branch?.name, describeDateRange(period))}</Text>
      <Columns>
        <Button variant="secondary" label="Discard" onPress={onDiscard} />
        <Button label="Match" onPress={onMatch} />
      </Columns>
    </Card>
  );
};

const UnmatchedDeviceIdsScreen = ({route}) => {
  const counts = route.params?.counts;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const query = useServerQuery(buildRequest('GET', '/punches/unmatched'));
  const [openDeviceUser, setOpenDeviceUser] = useState(null);

  const sendChange = async (request, successMessage) => {
    try {
      await dispatch(sendServerRequest(request));
      showSuccessToast(successMessage);
      await query.refetch();
    } catch (error) {
      showErrorToast(error.message);
    }
  };

  const handleMatch = employee =>
    sendChange(
      buildRequest('POST', '/employees/{employee_id}/map-device', {
        params: {employee_id: employee.id},
        body: {device_user_id: openDeviceUser.device_user_id},
      }),
      `Matched to ${employee.name}`,
    );

  const handleDiscard = async ({branch_id, device_user_id, punch_count}) => {
    const isConfirmed = await confirm({
      title: `Discard ${formatPunchCount(punch_count)}?`,
      message: 'They come back only if you import the file again.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      const body = {branch_id, device_user_id};
      await sendChange(buildRequest('POST', '/punches/unmatched/discard', {body}), 'Discarded');
    }
  };

  const renderRow = deviceUser => (
    <DeviceUserCard
      deviceUser={deviceUser}
      onDiscard={() => handleDiscard(deviceUser)}
      onMatch={() => setOpenDeviceUser(deviceUser)}
    />
  );

  return (
    <Screen title="Device IDs to match" actions={<SyncBadge />}>
      <QueryResult query={query}>
        {({items}) => (
          <RecordList
            records={items.map(item => ({...item, id: item.branch_id + item.device_user_id}))}
            renderRow={renderRow}
            header={
              <>
                {counts && <ImportCounts counts={counts} />}
                {items.length > 0 && (
                  <Notice
                    icon="information-outline"
                    message="Matching applies an ID's punches. Those before joining, after exit or in a finalised month stay here."
                  />
                )}
              </>
            }
            empty={{
              icon: 'fingerprint',
              title: 'Every ID is matched',
              message: 'An imported ID that belongs to no employee shows here.',
            }}
            hasSeparateCards
          />
        )}
      </QueryResult>
      {openDeviceUser && (
        <EmployeePickerSheet
          title={`Who is device ID ${openDeviceUser.device_user_id}?`}
          isEligible={employee =>
            employee.branch_id === openDeviceUser.branch_id && !employee.device_user_id
          }
          onSelect={handleMatch}
          onClose={() => setOpenDeviceUser(null)}
        />
      )}
    </Screen>
  );
};

export default UnmatchedDeviceIdsScreen;
