import {AppRegistry} from 'react-native';
import App from '../../src/App';
import {navigationRef} from '../../src/routes/navigationRef';
import {browserAdapters} from './adapters';
import {sharedFiles} from './adapters/files';
import './preview.css';

// End-to-end tests and screenshots reach these through the page.
window.dhuriPreview = {navigationRef, sharedFiles};

AppRegistry.registerComponent('Dhuri', () => App);
AppRegistry.runApplication('Dhuri', {
  rootTag: document.getElementById('root'),
  initialProps: {adapters: browserAdapters, defaultServerUrl: import.meta.env.VITE_API_URL},
});
