import {StyleSheet, View} from 'react-native';
import IconButton from '../../../../components/IconButton';
import ScrollBody from '../../../../components/ScrollBody';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import {spacing, surfaces} from '../../../../theme';
import JobActions from './JobActions';
import JobFacts, {useOrderSubtitle} from './JobFacts';

const PANE_WIDTH = 350;

/** The selected job, beside the timeline on a tablet. */
const JobPane = ({job, onClose}) => (
  <View style={styles.pane}>
    <ScrollBody>
      <Stack isRow gap="none">
        <Stack isFlexible gap="none">
          <Text variant="title" role="heading">
            {job.order.item_name}
          </Text>
          <Text variant="caption">{useOrderSubtitle(job.order)}</Text>
        </Stack>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Stack>
      <JobFacts job={job} />
    </ScrollBody>
    <JobActions job={job} style={styles.actions} />
  </View>
);

const styles = StyleSheet.create({
  pane: {...surfaces.card, margin: spacing.lg, marginLeft: 0, width: PANE_WIDTH},
  actions: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});

export default JobPane;
