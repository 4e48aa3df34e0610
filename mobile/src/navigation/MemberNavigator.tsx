import { MemberServices } from '../features/shell/components/MemberServices';
import { AccountScreen } from '../screens/main/AccountScreen';
import { BlockedScreen } from '../screens/main/BlockedScreen';
import { ChangePasswordScreen } from '../screens/main/ChangePasswordScreen';
import { ComposerScreen } from '../screens/main/ComposerScreen';
import { ConversationScreen } from '../screens/main/ConversationScreen';
import { CorrectPlaceScreen } from '../screens/main/CorrectPlaceScreen';
import { EditPostScreen } from '../screens/main/EditPostScreen';
import { EditProfileScreen } from '../screens/main/EditProfileScreen';
import { FollowsScreen } from '../screens/main/FollowsScreen';
import { GoingScreen } from '../screens/main/GoingScreen';
import { InvitesScreen } from '../screens/main/InvitesScreen';
import { MemberScreen } from '../screens/main/MemberScreen';
import { ModerationScreen } from '../screens/main/ModerationScreen';
import { NewStoryScreen } from '../screens/main/NewStoryScreen';
import { NotificationsScreen } from '../screens/main/NotificationsScreen';
import { PlanMeetupScreen } from '../screens/main/PlanMeetupScreen';
import { PostScreen } from '../screens/main/PostScreen';
import { RoomScreen } from '../screens/main/RoomScreen';
import { SearchScreen } from '../screens/main/SearchScreen';
import { StoriesScreen } from '../screens/main/StoriesScreen';
import { SuggestPlaceScreen } from '../screens/main/SuggestPlaceScreen';
import { useStored } from '../store/hooks';
import { selectIsModerator } from '../store/selectors';
import { ownHeaders, Stack } from './stack';
import { Tabs } from './Tabs';

export function MemberNavigator() {
  const isModerator = useStored(selectIsModerator);
  return (
    <MemberServices>
      <Stack.Navigator screenOptions={ownHeaders}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Composer" component={ComposerScreen} />
        <Stack.Screen name="Post" component={PostScreen} />
        <Stack.Screen name="EditPost" component={EditPostScreen} />
        <Stack.Screen name="Profile" component={MemberScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Follows" component={FollowsScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Stories" component={StoriesScreen} />
        <Stack.Screen name="NewStory" component={NewStoryScreen} />
        <Stack.Screen name="Room" component={RoomScreen} />
        <Stack.Screen name="SuggestPlace" component={SuggestPlaceScreen} />
        <Stack.Screen name="PlanMeetup" component={PlanMeetupScreen} />
        <Stack.Screen name="Going" component={GoingScreen} />
        <Stack.Screen name="Invites" component={InvitesScreen} />
        <Stack.Screen name="Settings" component={AccountScreen} />
        <Stack.Screen name="Blocked" component={BlockedScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        {isModerator && (
          <>
            <Stack.Screen name="Moderation" component={ModerationScreen} />
            <Stack.Screen name="CorrectPlace" component={CorrectPlaceScreen} />
          </>
        )}
      </Stack.Navigator>
    </MemberServices>
  );
}
