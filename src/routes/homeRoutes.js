import HomeScreen from '../screens/main/home/HomeScreen';

export default {
  screens: [],
  menus: {
    tabs: [{name: 'Home', icon: 'home-variant-outline', component: HomeScreen, order: 10}],
  },
};
