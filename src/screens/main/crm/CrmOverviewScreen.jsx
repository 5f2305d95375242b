import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import Grid from '../../../components/Grid';
import MenuRows from '../../../components/MenuRows';
import MetricCard from '../../../components/MetricCard';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Stack from '../../../components/Stack';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import ColorDot from '../../../components/charts/ColorDot';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {useMenu} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectBranchFilter, selectCompany} from '../../../redux/selectors/company';
import {selectOwnFollowUps, selectStageColumns} from '../../../redux/selectors/leads';
import {chartColors} from '../../../theme';
import {calculateFraction, sumDecimals} from '../../../utils/decimal';
import {
  BOARD_CLOSED_DAY_COUNT,
  LEAD_STAGES,
  LEAD_VIEW_PERMISSIONS,
  OPEN_STAGES,
} from '../../../utils/leads';
import {formatCompactMoney, formatCount} from '../../../utils/numberFormat';

const PipelineCard = ({columns, onPress}) => {
  const total = sumDecimals(columns.map(column => column.total));
  const getColor = stage => chartColors[LEAD_STAGES[stage].chartColor];
  const segments = columns.map(column => ({
    fraction: calculateFraction(column.total, total),
    color: getColor(column.stage),
  }));

  return (
    <Card
      title="Open pipeline"
      accessory={<Text variant="title">{formatCompactMoney(total)}</Text>}
      onPress={onPress}>
      <SegmentedBar segments={segments} />
      <Columns>
        {columns.map(column => (
          <Stack key={column.stage} gap="none">
            <Stack isRow gap="xs">
              <ColorDot color={getColor(column.stage)} />
              <Text variant="caption">{LEAD_STAGES[column.stage].label}</Text>
            </Stack>
            <Text variant="strong">{formatCompactMoney(column.total)}</Text>
            <Text variant="caption">{formatCount(column.leads.length, 'lead')}</Text>
          </Stack>
        ))}
      </Columns>
    </Card>
  );
};

const CrmOverviewScreen = ({navigation}) => {
  const company = useSelector(selectCompany);
  const branch = useSelector(selectBranchFilter);
  const columns = useSelector(selectStageColumns);
  const {overdue, today} = useSelector(selectOwnFollowUps);
  const canViewLeads = usePermission(...LEAD_VIEW_PERMISSIONS);
  const canCreateLead = usePermission('lead.create');
  const rows = useMenu('crmRows');
  const wonColumn = columns.find(({stage}) => stage === 'won');

  return (
    <Screen
      title="CRM"
      subtitle={branch?.name ?? company.name}
      actions={<SyncBadge />}
      footer={
        canCreateLead && (
          <Button label="New lead" icon="plus" onPress={() => navigation.navigate('LeadForm')} />
        )
      }>
      <ScrollBody>
        {canViewLeads && (
          <>
            <PipelineCard
              columns={columns.filter(({stage}) => OPEN_STAGES.includes(stage))}
              onPress={() => navigation.navigate('LeadBoard')}
            />
            <Grid>
              <MetricCard
                label="To follow up"
                value={String(overdue.length + today.length)}
                detail={`${overdue.length} overdue, ${today.length} today`}
                icon="phone-clock"
                tone={overdue.length > 0 ? 'danger' : 'info'}
                onPress={() => navigation.navigate('FollowUpList')}
              />
              <MetricCard
                label="Won"
                value={formatCompactMoney(wonColumn.total)}
                detail={`${formatCount(wonColumn.leads.length, 'lead')} in ${BOARD_CLOSED_DAY_COUNT} days`}
                icon="trophy-outline"
                tone="success"
                onPress={() => navigation.navigate('LeadBoard', {stage: 'won'})}
              />
            </Grid>
          </>
        )}
        <MenuRows entries={rows} />
      </ScrollBody>
    </Screen>
  );
};

export default CrmOverviewScreen;
