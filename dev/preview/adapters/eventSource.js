// react-native-sse needs only XMLHttpRequest, so the preview runs the phone's own adapter.
export {eventSource} from '../../../src/services/native/eventSource';
