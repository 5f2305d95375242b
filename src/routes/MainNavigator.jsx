import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useDispatch} from 'react-redux';
import {useIsAppActive} from '../hooks/useIsAppActive';
import {MenusContext} from '../hooks/useMenu';
import {requestSync} from '../redux/thunks/queue';
import BackgroundTasks from './BackgroundTasks';
import ScreenGuard from './ScreenGuard';
import TabNavigator from './TabNavigator';
import {MENUS, SCREENS} from './modules';

const Stack = createNativeStackNavigator();

const renderGuardedScreen = ({route, children}) => (
  <ScreenGuard permissions={SCREENS.find(({name}) => name === route.name)?.permissions}>
    {children}
  </ScreenGuard>
);

const MainNavigator = () => {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const animation = useReducedMotion() ? 'none' : 'default';

  useEffect(() => {
    if (isAppActive) {
      dispatch(requestSync());
    }
  }, [dispatch, isAppActive]);

  return (
    <MenusContext value={MENUS}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation}}
        screenLayout={renderGuardedScreen}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.map(({name, getComponent}) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      <BackgroundTasks />
    </MenusContext>
  );
};

export default MainNavigator;
