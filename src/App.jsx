import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import ConfirmProvider from './components/ConfirmProvider';
import ToastHost from './components/ToastHost';
import {AdaptersContext} from './hooks/useAdapters';
import {createStore} from './redux/store';
import RootNavigator from './routes/RootNavigator';
import {navigationRef} from './routes/navigationRef';
import {colors} from './theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

// Each screen applies the top and bottom insets itself, to draw behind the system bars.
const SIDE_EDGES = ['left', 'right'];

// Android remounts the root in the same JavaScript runtime when it recreates the activity. A second
// store would run a second sync engine on the same storage.
let sharedStore;

const getSharedStore = (adapters, defaultServerUrl) =>
  (sharedStore ??= createStore(adapters, defaultServerUrl));

const App = ({adapters, defaultServerUrl}) => {
  const {store, persistor} = getSharedStore(adapters, defaultServerUrl);
  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="light-content" />
            <PersistGate persistor={persistor}>
              <ConfirmProvider>
                <SafeAreaView edges={SIDE_EDGES} style={styles.content}>
                  <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
                    <RootNavigator />
                  </NavigationContainer>
                </SafeAreaView>
              </ConfirmProvider>
            </PersistGate>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </AdaptersContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default App;
