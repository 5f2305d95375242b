import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {useMenu} from '../hooks/useMenu';
import FocusedStoreProvider from './FocusedStoreProvider';
import ScreenGuard from './ScreenGuard';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const renderGuardedTab = ({navigation, children}) => (
  <FocusedStoreProvider navigation={navigation}>
    <ScreenGuard>{children}</ScreenGuard>
  </FocusedStoreProvider>
);

const TabNavigator = () => {
  const tabs = useMenu('tabs');
  const {isTablet} = useBreakpoint();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderGuardedTab}
      screenOptions={{headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom'}}>
      {tabs.map(({name, icon, getComponent}) => (
        <Tabs.Screen
          key={name}
          name={name}

          getComponent={getComponent}
          options={{icon}}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default TabNavigator;
