import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectUploadOperation} from '../redux/selectors/attachments';
import {selectIsOffline} from '../redux/selectors/session';
import {loadFileUri} from '../redux/thunks/attachments';
import {getFileKey} from '../utils/attachments';

/** Loads a copy of an attached `file` onto the phone. Returns `{uri, error, retryLoad}`. */
export const useFileUri = file => {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  // The kept copy is deleted when its upload leaves the queue, so the URI is loaded again.
  const isQueued = useSelector(state => Boolean(selectUploadOperation(state, file.id)));
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const key = getFileKey(file);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadFileUri(file.id, key)).then(
      uri => isCurrent && setResult({uri}),
      error => isCurrent && setResult({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, file.id, key, isOffline, isQueued, attemptCount]);

  const retryLoad = () => {
    setResult({});
    setAttemptCount(attemptCount + 1);
  };

  return {...result, retryLoad};
};
