import {useSelector} from 'react-redux';
import RecordRow from '../../../components/RecordRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import SyncBadge from '../../../components/SyncBadge';
import {selectNotificationRules} from '../../../redux/selectors/reminders';
import {REMINDER_KINDS, describeSchedule} from '../../../utils/reminders';
import ChannelNotice from './ChannelNotice';

const NotificationRuleListScreen = ({navigation}) => {
  const rules = useSelector(selectNotificationRules);
  const enabledCount = rules.filter(rule => rule.is_enabled).length;

  const renderCard = rule => (
    <RowGroup key={rule.id}>
      <RecordRow
        recordId={rule.id}
        icon={REMINDER_KINDS[rule.kind].icon}
        title={rule.name}
        subtitle={describeSchedule(rule)}
        badge={rule.is_enabled ? {label: 'On', tone: 'success'} : {label: 'Off'}}

        onPress={() => navigation.navigate('NotificationRuleForm', {ruleId: rule.id})}
      />
    </RowGroup>
  );

  return (
    <Screen
      title="Notification rules"
      subtitle={`${enabledCount} of ${rules.length} on`}
      actions={<SyncBadge />}>
      <ScrollBody>
        <ChannelNotice />
        <Section title="To customers">
          {rules.filter(rule => rule.kind === 'payment').map(renderCard)}
        </Section>
        <Section title="To your team">
          {rules.filter(rule => rule.kind !== 'payment').map(renderCard)}
        </Section>
      </ScrollBody>
    </Screen>
  );
};

export default NotificationRuleListScreen;
