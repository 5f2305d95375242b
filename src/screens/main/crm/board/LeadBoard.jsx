import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Columns from '../../../../components/Columns';
import Stack from '../../../../components/Stack';
import {usePermission} from '../../../../hooks/usePermission';
import {spacing} from '../../../../theme';
import {useLeadMover} from '../useLeadMover';
import DragPreview from './DragPreview';
import DropZones from './DropZones';
import LeadCard from './LeadCard';
import StageHeading from './StageHeading';
import StageList from './StageList';
import {useLeadDrag} from './useLeadDrag';

const ALL_COLUMNS_MIN_WIDTH = 960;

/**
 * A wide screen shows every stage's list, and a card drops on a column. A narrower one shows the
 * list of `selectedStage`, and a card drops on a stage's tab.
 */
const LeadBoard = ({columns, selectedStage, onSelectStage, renderFooter}) => {
  const navigation = useNavigation();
  const showsAllColumns = useWindowDimensions().width >= ALL_COLUMNS_MIN_WIDTH;
  const canMoveLead = usePermission('lead.update');
  const {requestMove, openStageMenu, sheetElement} = useLeadMover();
  const drag = useLeadDrag(requestMove);

  const renderCard = lead => (
    <LeadCard
      lead={lead}
      drag={drag}
      onPress={() => navigation.push('LeadDetail', {leadId: lead.id})}
      onOpenMenu={canMoveLead ? openStageMenu : undefined}
    />
  );

  return (
    <Stack isFlexible gap="sm" style={styles.board}>
      <View role={showsAllColumns ? undefined : 'radiogroup'}>
        <Columns gap={showsAllColumns ? 'sm' : 'xs'}>
          {columns.map(column => (
            <StageHeading
              key={column.stage}
              column={column}
              isSelected={!showsAllColumns && column.stage === selectedStage}
              onPress={showsAllColumns ? undefined : () => onSelectStage(column.stage)}
            />
          ))}
        </Columns>
        {!showsAllColumns && <DropZones drag={drag} />}
      </View>
      <View style={styles.lists}>
        {columns
          .filter(({stage}) => showsAllColumns || stage === selectedStage)
          .map(column => (
            <StageList
              key={column.stage}
              column={column}
              renderCard={renderCard}
              footer={renderFooter(column.stage)}
            />
          ))}
      </View>
      {showsAllColumns && <DropZones drag={drag} />}
      {drag.draggedLead && <DragPreview drag={drag} />}
      {sheetElement}
    </Stack>
  );
};

const styles = StyleSheet.create({
  board: {marginHorizontal: spacing.lg, marginTop: spacing.lg},
  lists: {flex: 1, flexDirection: 'row', gap: spacing.sm},
});

export default LeadBoard;
