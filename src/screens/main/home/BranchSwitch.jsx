import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {selectBranchFilter, selectUserBranches} from '../../../redux/selectors/company';
import {branchSelected} from '../../../redux/sessionSlice';
import {colors} from '../../../theme';
import {STATE_NAMES} from '../../../utils/gstCodes';

const ALL_BRANCHES = {id: null, name: 'All branches'};

const BranchSwitch = () => {
  const dispatch = useDispatch();
  const branches = useSelector(selectUserBranches);
  const selectedBranch = useSelector(selectBranchFilter) ?? ALL_BRANCHES;
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = branch => {
    setIsOpen(false);
    dispatch(branchSelected(branch.id));
  };

  if (branches.length <= 1) {
    return (
      <Text variant="caption" color="onDarkSecondary">
        {branches[0]?.name}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`Branch: ${selectedBranch.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}>
        <Text variant="caption" color="onDarkSecondary" numberOfLines={1}>
          {selectedBranch.name}
        </Text>
        <Icon name="menu-down" size={18} color={colors.onDarkSecondary} />
      </Touchable>
      {isOpen && (
        <Sheet title="Show figures for" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {[ALL_BRANCHES, ...branches].map(branch => (
              <ListRow
                key={String(branch.id)}
                title={branch.name}
                subtitle={STATE_NAMES[branch.state_code]}
                accessory={
                  <Icon name={branch === selectedBranch ? 'radiobox-marked' : 'radiobox-blank'} />
                }
                onPress={() => handleSelect(branch)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  trigger: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    marginVertical: -15,
    maxWidth: '100%',
    paddingVertical: 15,
  },
});

export default BranchSwitch;
