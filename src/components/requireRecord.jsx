import {useSelector} from 'react-redux';
import MissingRecordScreen from './MissingRecordScreen';

/**
 * Wraps a screen so that it says "No longer here" when the route's `idParam` names a record that is
 * not in the store. Without that parameter, as for a new record, it renders the screen.
 * A form reads its default values once, so it must not mount before its record is there.
 */
export const requireRecord = (ScreenComponent, {title, idParam, selectRecord}) => {
  const RecordScreen = props => {
    const recordId = props.route.params?.[idParam];
    const isMissing = useSelector(state => Boolean(recordId) && !selectRecord(state, recordId));
    return isMissing ? (
      <MissingRecordScreen title={title} recordId={recordId} />
    ) : (
      <ScreenComponent {...props} />
    );
  };
  return RecordScreen;
};
