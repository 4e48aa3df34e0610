import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWaitingLink } from '../features/account/lib/waitingLink';
import { FeedScreen } from '../screens/main/FeedScreen';
import { GridScreen } from '../screens/main/GridScreen';
import { MapScreen } from '../screens/main/MapScreen';
import { MessagesScreen } from '../screens/main/MessagesScreen';
import { RoomsScreen } from '../screens/main/RoomsScreen';
import { destinationOf } from '../utils/links';
import type { ScreenProps, TabRoutes } from '../utils/routes';
import { ownHeaders } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  // Links are followed only from here, which is past the gate.
  const { link, done } = useWaitingLink();
  useEffect(() => {
    if (link) {
      const destination = destinationOf(link);
      done();
      if (destination) {
        navigation.dispatch(
          StackActions.push(destination.name, destination.params),
        );
      }
    }
  }, [link, done, navigation]);

  return (
    <Tab.Navigator screenOptions={ownHeaders} tabBar={renderTabBar}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Grid" component={GridScreen} />
      <Tab.Screen name="Rooms" component={RoomsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
    </Tab.Navigator>
  );
}
