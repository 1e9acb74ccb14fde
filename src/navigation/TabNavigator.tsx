import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountScreen } from '../screens/account/AccountScreen';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Nearby" getComponent={() => NearbyScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tab.Screen name="Collection" getComponent={() => CollectionScreen} />
      <Tab.Screen name="Account" getComponent={() => AccountScreen} />
    </Tab.Navigator>
  );
}
