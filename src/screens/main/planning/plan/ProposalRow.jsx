import {StyleSheet} from 'react-native';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import Stack from '../../../../components/Stack';
import Touchable from '../../../../components/Touchable';
import {sizes, spacing} from '../../../../theme';
import {formatQuantity} from '../../../../utils/numberFormat';
import {describeProposal, getProposalBadge} from './proposals';

/** Without `onToggle`, the row has no checkbox. */
const ProposalRow = ({proposal, isChecked, onToggle, onPress}) => (
  <Stack isRow gap="none">
    {onToggle && (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`Include ${proposal.item_name}`}
        onPress={onToggle}
        style={styles.checkbox}>
        <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
      </Touchable>
    )}
    <Stack isFlexible>
      <ListRow
        title={proposal.item_name}
        subtitle={describeProposal(proposal)}
        value={formatQuantity(proposal.qty, proposal.uom)}
        badge={getProposalBadge(proposal)}
        onPress={onPress}
      />
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: -spacing.lg,
    width: sizes.touchTarget,
    zIndex: 1,
  },
});

export default ProposalRow;
