import {useState} from 'react';
import {useStore} from 'react-redux';
import ListRow from '../../../components/ListRow';
import ReasonSheet from '../../../components/ReasonSheet';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {moveLead} from '../../../redux/operations/leads';
import {showErrorToast} from '../../../services/toasts';
import {ALL_STAGES, LEAD_STAGES} from '../../../utils/leads';

/**
 * `requestMove(lead, stage)` moves a lead, and first asks why when `stage` is "lost".
 * `openStageMenu(lead)` lets the user choose the stage. Render `sheetElement` in the screen.
 */
export const useLeadMover = () => {
  const store = useStore();
  const saveOperation = useSaveOperation();
  const [menuLead, setMenuLead] = useState(null);
  const [lostLead, setLostLead] = useState(null);

  const saveMove = (lead, stage, lostReason) =>
    saveOperation(
      moveLead(store.getState(), lead, stage, lostReason),
      `Moved to ${LEAD_STAGES[stage].label}`,
    );

  const requestMove = (lead, stage) => {
    setMenuLead(null);
    if (lead.order_id) {
      showErrorToast('A sales order won this lead. Cancel that order to reopen it.');
    } else if (stage === 'lost') {
      setLostLead(lead);
    } else {
      saveMove(lead, stage);
    }
  };

  const sheetElement = (
    <>
      {menuLead && (
        <Sheet title={`Move ${menuLead.name}`} onClose={() => setMenuLead(null)}>
          <RowGroup>
            {ALL_STAGES.filter(stage => stage !== menuLead.stage).map(stage => (
              <ListRow
                key={stage}
                title={LEAD_STAGES[stage].label}
                icon={LEAD_STAGES[stage].icon}
                iconTone={LEAD_STAGES[stage].tone}
                onPress={() => requestMove(menuLead, stage)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {lostLead && (
        <ReasonSheet
          title="Why was it lost?"
          message={`${lostLead.name} moves to Lost, and its follow-up ends.`}
          confirmLabel="Mark as lost"
          isDestructive
          onConfirm={reason => saveMove(lostLead, 'lost', reason)}
          onClose={() => setLostLead(null)}
        />
      )}
    </>
  );

  return {requestMove, openStageMenu: setMenuLead, sheetElement};
};
