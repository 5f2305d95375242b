import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {sendImport} from '../../../redux/thunks/masterImports';
import {requestSync} from '../../../redux/thunks/queue';

const PREVIEW_DEBOUNCE_MS = 300;
const STARTING_PREVIEW = {isPreview: true, progress: 0};

/**
 * Has the server preview `records` whenever they or `options` change. Returns `[run, startRun]`.
 * `run` is `{isPreview}` with one of `progress`, `outcomes` and `error`.
 */
export const useImportRun = (importer, records, options) => {
  const dispatch = useDispatch();
  const [run, setRun] = useState(STARTING_PREVIEW);
  const controllerRef = useRef(null);

  const startRun = useCallback(
    async ({isPreview}) => {
      const {signal} = controllerRef.current;
      const updateRun = fields =>
        !signal.aborted && setRun({isPreview, records, options, ...fields});
      updateRun({progress: 0});
      try {
        const outcomes = await dispatch(
          sendImport({
            importer,
            records,
            options: {...options, is_preview: isPreview},
            signal,
            onProgress: progress => updateRun({progress}),
          }),
        );
        updateRun({outcomes});
      } catch (error) {
        updateRun({error});
      }
      if (!isPreview) {
        dispatch(requestSync());
      }
    },
    [dispatch, importer, records, options],
  );

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const timeoutId = setTimeout(() => startRun({isPreview: true}), PREVIEW_DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [startRun]);

  const isCurrent = run.records === records && run.options === options;
  return [isCurrent ? run : STARTING_PREVIEW, startRun];
};
