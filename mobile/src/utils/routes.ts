import {
  StackActions,
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place, Position } from '@porchlight/domain/places';

export type TabRoutes = {
  Feed: undefined;
  Grid: undefined;
  Rooms: undefined;
  Map: { placeId?: string } | undefined;
  Messages: undefined;
};

export type Routes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  LostPassword: { email: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  Notifications: undefined;
  Composer: undefined;
  Post: { postId: string };
  EditPost: { postId: string };
  Profile: { memberId: string };
  EditProfile: undefined;
  Follows: { memberId: string; side: 'followers' | 'following' };
  Conversation: { peerId: string };
  Stories: { authorIds: string[] };
  NewStory: undefined;
  Room: { roomId: string };
  SuggestPlace: Position;
  CorrectPlace: Place;
  PlanMeetup: { placeId: string };
  Going: { postId: string };
  Invites: undefined;
  Moderation: undefined;
  Settings: undefined;
  Blocked: undefined;
  ChangePassword: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useRoutes = () => useNavigation<NavigationProp<Routes>>();

/** Pushes, because navigating from one profile to another would replace it. */
export function useOpenProfile() {
  const navigation = useRoutes();
  return (memberId: string) =>
    navigation.dispatch(StackActions.push('Profile', { memberId }));
}
