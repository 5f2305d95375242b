import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import ContactButtons from '../../../../components/ContactButtons';
import RecordRow from '../../../../components/RecordRow';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import {usePermission} from '../../../../hooks/usePermission';
import {selectUser} from '../../../../redux/selectors/company';
import {selectAccess} from '../../../../redux/selectors/session';
import {spacing, surfaces} from '../../../../theme';
import {ACTIVITY_TYPES, getFollowUpBadge} from '../../../../utils/leads';
import {joinDetails} from '../../../../utils/text';

/** A lead's pending follow-up. In a list, `onOpenLead` makes the lead its title. */
const FollowUpCard = ({lead, isSelected, onOpenLead}) => {
  const navigation = useNavigation();
  const owner = useSelector(state => selectUser(state, lead.owner_user_id));
  const {user_id: userId} = useSelector(selectAccess);
  const canUpdateLead = usePermission('lead.update');
  const {label, icon} = ACTIVITY_TYPES[lead.follow_up_type];
  const badge = getFollowUpBadge(lead);
  const leadId = lead.id;

  return (
    <View style={styles.card}>
      <RecordRow
        recordId={onOpenLead && leadId}
        icon={icon}
        iconTone={badge.tone}
        title={onOpenLead ? lead.name : 'Next follow-up'}
        subtitle={joinDetails(
          lead.follow_up_note || label,
          lead.owner_user_id !== userId && owner?.name,
        )}
        isSelected={isSelected}
        onPress={onOpenLead}
      />
      <Stack gap="sm" style={styles.body}>
        <View style={styles.dueLine}>
          <StatusBadge {...badge} />
          {onOpenLead && <ContactButtons {...lead} />}
        </View>
        {canUpdateLead && (
          <Columns>
            <Button
              variant="secondary"
              label="Reschedule"
              onPress={() => navigation.push('FollowUpForm', {leadId})}
            />
            <Button
              variant="secondary"
              icon="check"
              label="Done"
              onPress={() =>
                navigation.push('ActivityForm', {leadId, followUpAt: lead.next_follow_up})
              }
            />
          </Columns>
        )}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {...surfaces.card, overflow: 'hidden'},
  body: {paddingBottom: spacing.lg, paddingHorizontal: spacing.lg},
  dueLine: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default FollowUpCard;
