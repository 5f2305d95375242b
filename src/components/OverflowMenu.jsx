import {useState} from 'react';
import HeaderButton from './HeaderButton';
import ListRow from './ListRow';
import {waitForModalDismissal} from './OverlayModal';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** `actions` holds `{label, icon, onPress, isDestructive}`; a falsy entry is skipped. */
const OverflowMenu = ({actions}) => {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);

  const handleAction = async action => {
    setIsOpen(false);
    await waitForModalDismissal();
    action.onPress();
  };

  return availableActions.length > 0 ? (
    <>
      <HeaderButton icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Actions" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {availableActions.map(action => (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                iconTone={action.isDestructive ? 'danger' : 'neutral'}
                onPress={() => handleAction(action)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  ) : null;
};

export default OverflowMenu;
