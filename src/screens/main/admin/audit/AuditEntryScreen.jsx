import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import {useMenu} from '../../../../hooks/useMenu';
import {formatTimestamp} from '../../../../utils/dates';
import {describeAuditAction, getAuthorName} from './auditEntries';

const ChangeCard = ({change}) => (
  <Card title={change.label}>
    <DetailLine label="Before" value={change.before || 'Not set'} valueColor="secondaryText" />
    <DetailLine label="After" value={change.after || 'Not set'} />
  </Card>
);

const AuditEntryScreen = ({navigation, route}) => {
  const {entry} = route.params;
  const link = useMenu('recordLinks').find(({entity}) => entity === entry.entity);
  const footer = link && entry.action !== 'delete' && (
    <Button
      variant="secondary"
      label="Open the record"
      onPress={() => navigation.push(link.screen, {[link.idParam]: entry.entity_id})}
    />
  );

  return (
    <Screen
      title={describeAuditAction(entry)}
      subtitle={entry.record_name || undefined}
      footer={footer}>
      <ScrollBody>
        <Card>
          <DetailLine label="By" value={getAuthorName(entry)} />
          <DetailLine label="Time" value={formatTimestamp(entry.at)} />
          <DetailLine label="Device" value={entry.device_id} />
        </Card>
        {entry.action === 'update' ? (
          entry.changes.map((change, index) => <ChangeCard key={index} change={change} />)
        ) : (
          <Card title={entry.action === 'create' ? 'As it was added' : 'As it was before deletion'}>
            {entry.changes.map((change, index) => (
              <DetailLine key={index} label={change.label} value={change.after || change.before} />
            ))}
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default AuditEntryScreen;
