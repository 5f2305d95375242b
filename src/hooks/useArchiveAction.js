import {useConfirm} from './useConfirm';
import {useSaveOperation} from './useSaveOperation';

/**
 * Returns the overflow menu action that archives or restores `record`.
 * `buildUpdate(record, body)` returns the operation, and `noun` names the record for the user.
 */
export const useArchiveAction = (record, buildUpdate, noun) => {
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();

  const handleRestore = () => saveOperation(buildUpdate(record, {archived: false}), 'Restored');

  const handleArchive = async () => {
    const isConfirmed = await confirm({
      title: `Archive ${record.name}?`,
      message: `The ${noun} leaves lists and pickers. Its history stays, and you can restore it.`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await saveOperation(buildUpdate(record, {archived: true}), 'Archived');
    }
  };

  return record?.archived
    ? {label: `Restore ${noun}`, icon: 'archive-arrow-up-outline', onPress: handleRestore}
    : {label: `Archive ${noun}`, icon: 'archive-outline', onPress: handleArchive};
};
