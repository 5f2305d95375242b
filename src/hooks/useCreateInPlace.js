import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {generateId} from '../utils/ids';

/**
 * Lets a picker create a record. The returned function opens `formScreen` with the parameter
 * `newRecordId`, and `onCreated(record)` runs when the user comes back having saved it.
 */
export const useCreateInPlace = (formScreen, selectById, onCreated) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [newRecordId, setNewRecordId] = useState(null);
  const reportedIdRef = useRef(null);
  const record = useSelector(state => selectById(state, newRecordId));

  useEffect(() => {
    if (record && isFocused && reportedIdRef.current !== record.id) {
      reportedIdRef.current = record.id;
      onCreated(record);
    }
  }, [record, isFocused, onCreated]);

  return params => {
    const id = generateId();
    setNewRecordId(id);
    navigation.push(formScreen, {...params, newRecordId: id});
  };
};
