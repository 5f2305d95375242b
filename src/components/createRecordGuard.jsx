import MissingRecordScreen from './MissingRecordScreen';

/**
 * Returns a wrapper that gives a screen the record of the route's `idParam` as `propName`, or says
 * why it is missing. `useRecord(id)` returns the `record`, and its `status` if it fetches one.
 */
export const createRecordGuard =
  ({title, idParam, propName, useRecord}) =>
  ScreenComponent => {
    const RecordGuard = props => {
      const recordId = props.route.params?.[idParam];
      const {record, status} = useRecord(recordId);
      return record ? (
        <ScreenComponent {...props} {...{[propName]: record}} />
      ) : (
        <MissingRecordScreen title={title} recordId={recordId} status={status} />
      );
    };
    return RecordGuard;
  };
