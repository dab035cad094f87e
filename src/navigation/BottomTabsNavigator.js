import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BottomTabBar from '../components/Tabbar/BottomTabBar';
import { useWideLayout } from '../utils/useWideLayout';
import { TAB_ROUTES } from './routeTable';
import TabScene from './TabScene';

const Tab = createBottomTabNavigator();

function BottomTabsNavigator() {
  const isWide = useWideLayout();
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => (isWide ? null : <BottomTabBar {...props} />)}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export default BottomTabsNavigator;
