import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {registerNotificationHandlers} from './src/services/native/notifications';
import {defaultServerUrl, name as appName} from './app.json';
import App from './src/App';
import {nativeAdapters} from './src/services/native';

const Root = () => <App adapters={nativeAdapters} defaultServerUrl={defaultServerUrl} />;

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
