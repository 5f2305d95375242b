import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectOpenBreakdownsByMachineId} from '../../../redux/selectors/machines';
import {sizes} from '../../../theme';
import {formatCount, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {OPERATION_STATUS_BADGES, formatOrderNumber, isOrderLate} from '../../../utils/workOrders';
import OperationControls from './OperationControls';
import OperationProgress from './OperationProgress';

const FREE_BADGE = {label: 'Free'};
const DOWN_BADGE = {label: 'Broken down', tone: 'danger'};

const JobLink = ({order, operation, label}) => {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.push('Operation', {workOrderId: order.id, operationId: operation.id})
      }
      style={styles.link}>
      <Stack isFlexible gap="none">
        <Text variant={label ? 'label' : 'strong'} numberOfLines={2}>
          {label && `${label}: `}
          {joinDetails(operation.process, order.item_name)}
        </Text>
        <Text variant="caption">
          {joinDetails(
            formatOrderNumber(order),
            formatQuantity(order.qty, order.uom),
            isOrderLate(order) && 'Late',
          )}
        </Text>
      </Stack>
      <Icon name="chevron-right" />
    </Touchable>
  );
};

const MachineQueueCard = ({queue: {id, name, currentJobs, nextJobs}}) => {
  const breakdown = useSelector(state => selectOpenBreakdownsByMachineId(state).get(id));
  const openMachine = useRecordOpener()('machine', id);
  const {isTablet, isLargeText} = useBreakpoint();
  const [isExpanded, setIsExpanded] = useState(false);
  const jobBadge = OPERATION_STATUS_BADGES[currentJobs[0]?.operation.status] ?? FREE_BADGE;

  return (
    <Card style={isTablet ? styles.tabletCard : styles.card}>
      <Stack isRow>
        <Stack isFlexible>
          <Text variant={isLargeText ? 'strong' : 'title'} role="heading" numberOfLines={2}>
            {name}
          </Text>
        </Stack>
        <StatusBadge {...(breakdown ? DOWN_BADGE : jobBadge)} />
      </Stack>
      {breakdown && (
        <Notice
          tone="danger"
          icon="engine-off-outline"
          message={breakdown.description}
          onPress={openMachine}
        />
      )}
      {currentJobs.map(job => (
        <Stack key={job.operation.id}>
          <JobLink {...job} />
          <OperationProgress {...job} />
          <OperationControls {...job} />
        </Stack>
      ))}
      {currentJobs.length === 0 && <Text variant="caption">No released job is waiting.</Text>}
      {nextJobs.length > 0 && <Divider isInset={false} />}
      {(isExpanded ? nextJobs : nextJobs.slice(0, 1)).map((job, index) => (
        <JobLink key={job.operation.id} {...job} label={index === 0 ? 'Next' : 'Then'} />
      ))}
      {nextJobs.length > 1 && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show fewer' : `Show ${formatCount(nextJobs.length - 1, 'more job')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {width: '100%'},
  tabletCard: {flexBasis: 330, flexGrow: 1},
  link: {alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget},
});

export default MachineQueueCard;
