import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import IconBox from '../../../components/IconBox';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import {selectNotificationRules} from '../../../redux/selectors/reminders';
import {REMINDER_KINDS, describeSchedule} from '../../../utils/reminders';
import ChannelNotice from './ChannelNotice';

const NotificationRuleListScreen = ({navigation}) => {
  const rules = useSelector(selectNotificationRules);
  const enabledCount = rules.filter(rule => rule.is_enabled).length;

  const renderCard = rule => (
    <Card
      key={rule.id}
      onPress={() => navigation.navigate('NotificationRuleForm', {ruleId: rule.id})}>
      <Stack isRow>
        <IconBox name={REMINDER_KINDS[rule.kind].icon} />
        <Stack isFlexible gap="none">
          <Text variant="strong">{rule.name}</Text>
          <Text variant="caption">{describeSchedule(rule)}</Text>
        </Stack>
        {rule.is_enabled ? <StatusBadge label="On" tone="success" /> : <StatusBadge label="Off" />}
      </Stack>
    </Card>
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
