import {useSelector} from 'react-redux';
import {selectChangesByEntity, selectFailedOps} from '../redux/selectors/queue';

/**
 * Returns the `recordId` for the sync badge of a row that summarises several records, or undefined.
 * It is the id of a record that an operation changes and that its entity's predicate accepts. A
 * failed operation takes precedence over a waiting one.
 */
export const useQueuedRecordId = predicatesByEntity =>
  useSelector(state => {
    const isMatch = ({entity, id, fields}) =>
      predicatesByEntity[entity]?.({id, ...state.entities[entity]?.get(id), ...fields});
    const changes = [
      ...selectFailedOps(state).flatMap(operation => operation.optimistic_changes),
      ...Object.keys(predicatesByEntity).flatMap(
        entity => selectChangesByEntity(state).get(entity) ?? [],
      ),
    ];
    return changes.find(isMatch)?.id;
  });
