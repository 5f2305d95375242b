import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SyncBadge from '../../../components/SyncBadge';
import {selectRole} from '../../../redux/selectors/company';
import {selectWorkflows} from '../../../redux/selectors/workflows';
import {listApprovalLevels} from '../../../utils/approvals';
import {ALL_KINDS, getKindPluralLabel} from '../../../utils/documentKinds';
import {formatCount, formatRupees} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const LevelRow = ({level, index, onPress}) => {
  const role = useSelector(state => selectRole(state, level.approver_role_id));
  return (
    <RecordRow
      recordId={level.id}
      title={role?.name}
      subtitle={joinDetails(`Level ${index + 1}`, `Above ${formatRupees(level.approve_above)}`)}
      icon="stamper"
      iconTone="info"
      onPress={onPress}
    />
  );
};

const WorkflowListScreen = ({navigation}) => {
  const workflows = useSelector(selectWorkflows);
  const groups = ALL_KINDS.map(kind => ({
    id: kind,
    levels: listApprovalLevels(workflows, kind),
  })).filter(({levels}) => levels.length > 0);
  const openForm = params => navigation.push('WorkflowForm', params);

  const renderGroup = ({id: kind, levels}) => (
    <Section
      title={getKindPluralLabel(kind)}
      actionLabel="Add level"
      onAction={() => openForm({initialValues: {doc_kind: kind}})}>
      <RowGroup>
        {levels.map((level, index) => (
          <LevelRow
            key={level.id}
            level={level}
            index={index}
            onPress={() => openForm({workflowId: level.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <Screen
      title="Approval levels"
      subtitle={formatCount(workflows.length, 'level')}
      actions={<SyncBadge />}>
      <RecordList
        records={groups}
        renderRow={renderGroup}
        header={
          groups.length > 0 && (
            <Notice
              tone="info"
              icon="information-outline"
              message="A document passes every level that its total is above, lowest first."
            />
          )
        }
        empty={{
          icon: 'stamper',
          title: 'No approvals needed',
          message: 'Add a level to have large documents checked before they take effect.',
        }}
        createLabel="New level"
        onCreate={() => openForm()}
        hasSeparateCards
      />
    </Screen>
  );
};

export default WorkflowListScreen;
