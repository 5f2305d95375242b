import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {createDocument} from '../../../redux/operations/documents';
import {showSuccessToast} from '../../../services/toasts';
import {getKindNoun} from '../../../utils/documentKinds';
import {formatCount} from '../../../utils/numberFormat';

/** Returns `createDocuments(kind, bodies)`, which queues each and then shows the kind's list. */
export const useCreateDocuments = () => {
  const navigation = useNavigation();
  const store = useStore();
  const saveOperation = useSaveOperation();

  return async (kind, bodies) => {
    for (const body of bodies) {
      if (!(await saveOperation(createDocument(store.getState(), {...body, kind})))) {
        return;
      }
    }
    showSuccessToast(`${formatCount(bodies.length, getKindNoun(kind))} made`);
    navigation.replace('DocumentList', {kind});
  };
};
