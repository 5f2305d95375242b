import {AppRegistry} from 'react-native';
import App from '../../src/App';
import {navigationRef} from '../../src/routes/navigationRef';
import '../polyfillIdleCallback';
import {browserAdapters} from './adapters';
import {sharedFiles} from './adapters/files';
import {notificationCenter} from './adapters/notifications';
import {describeRoutes} from './describeRoutes';
import {setFontScale} from './fontScale';
import './preview.css';

// End-to-end tests and screenshots reach these through the page.
window.dhuriPreview = {
  describeRoutes,
  navigationRef,
  notificationCenter,
  setFontScale,
  sharedFiles,
  storage: browserAdapters.storage,
};

// A test sets `window.dhuriServerUrl` to '' to start as a release build does.
const defaultServerUrl = window.dhuriServerUrl ?? import.meta.env.VITE_API_URL;

AppRegistry.registerComponent('Dhuri', () => App);
AppRegistry.runApplication('Dhuri', {
  rootTag: document.getElementById('root'),
  initialProps: {adapters: browserAdapters, defaultServerUrl},
});
