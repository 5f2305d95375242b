import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useSelector} from 'react-redux';
import DetailText from '../../../../components/DetailText';
import IconButton from '../../../../components/IconButton';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {memoizePressable} from '../../../../components/memoizePressable';
import {useAdapters} from '../../../../hooks/useAdapters';
import {useSyncBadge} from '../../../../hooks/useSyncBadge';
import {selectUser} from '../../../../redux/selectors/company';
import {selectToday} from '../../../../redux/selectors/leads';
import {sizes, spacing, surfaces} from '../../../../theme';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {LEAD_STAGES, getFollowUpBadge} from '../../../../utils/leads';
import {formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {findDropStage} from './dropTarget';

const LONG_PRESS_MS = 250;

const describeClosing = ({stage, closed_at, expected_close}) => {
  if (closed_at) {
    return `${LEAD_STAGES[stage].label} ${formatDate(getBusinessDate(closed_at))}`;
  }
  return expected_close && `Close by ${formatDate(expected_close, 'D MMM')}`;
};

const useDragGesture = (lead, {dropArea, pointer, hoveredStage, startDrag, endDrag}) => {
  const handleStart = () => startDrag(lead);

  return usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({absoluteX, absoluteY}) => {
      'worklet';
      pointer.set({x: absoluteX, y: absoluteY});
      scheduleOnRN(handleStart);
    },
    onUpdate: ({absoluteX, absoluteY}) => {
      'worklet';
      pointer.set({x: absoluteX, y: absoluteY});
      hoveredStage.set(findDropStage(dropArea.get(), pointer.get()));
    },
    onDeactivate: ({canceled}) => {
      'worklet';
      scheduleOnRN(endDrag, canceled ? null : hoveredStage.get());
      hoveredStage.set(null);
    },
  });
};

const Draggable = ({lead, drag, children}) => {
  const isDragged = drag.draggedLead?.id === lead.id;
  return (
    <GestureDetector gesture={useDragGesture(lead, drag)}>
      <View collapsable={false} aria-disabled={isDragged} style={isDragged && styles.dragged}>
        {children}
      </View>
    </GestureDetector>
  );
};

/** With `onOpenMenu(lead)`, the card has a Move button and can be dragged after a long press. */
const LeadCard = ({lead, drag, onPress, onOpenMenu}) => {
  const {device} = useAdapters();
  const owner = useSelector(state => selectUser(state, lead.owner_user_id));
  const today = useSelector(selectToday);
  const syncBadge = useSyncBadge(lead.id);
  const description = lead.lost_reason || joinDetails(lead.requirement, lead.city);

  const card = (
    <View style={surfaces.card}>
      <Touchable
        onPress={onPress}
        onLongPress={onOpenMenu && device.vibrateBriefly}
        delayLongPress={LONG_PRESS_MS}
        style={styles.body}>
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={2}>
            {lead.name}
          </Text>
          <Text variant="strong" isAmount>
            {formatRupees(lead.value)}
          </Text>
        </View>
        {description ? (
          <Text variant="caption" color="text" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        <DetailText text={joinDetails(owner?.name, describeClosing(lead))} />
        {lead.next_follow_up || syncBadge ? (
          <View style={styles.badges}>
            {lead.next_follow_up && <StatusBadge {...getFollowUpBadge(lead, today)} />}
            {syncBadge && <StatusBadge {...syncBadge} />}
          </View>
        ) : null}
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="swap-horizontal"
          label={`Move ${lead.name}`}
          color="secondaryText"
          onPress={() => onOpenMenu(lead)}
          style={styles.menuButton}
        />
      )}
    </View>
  );

  return onOpenMenu ? (
    <Draggable lead={lead} drag={drag}>
      {card}
    </Draggable>
  ) : (
    card
  );
};

const styles = StyleSheet.create({
  body: {gap: spacing.xs, padding: spacing.md},
  heading: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: sizes.touchTarget - spacing.md,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs},
  menuButton: {position: 'absolute', right: 0, top: 0},
  dragged: {opacity: 0.35},
});

export default memoizePressable(LeadCard);
