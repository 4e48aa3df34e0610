import Users from 'lucide-react-native/icons/users';
import { Hint } from '../../components/Hint';
import { MemberList } from '../../features/members/components/MemberList';
import { Page } from '../../features/shell/components/Page';
import type { ScreenProps } from '../../utils/routes';

export function GoingScreen({ navigation, route }: ScreenProps<'Going'>) {
  return (
    <Page title="Who’s going">
      <MemberList
        list="going"
        id={route.params.postId}
        empty={
          <Hint
            icon={Users}
            title="Nobody yet"
            text="You could be the first."
            action={{ label: 'Back to the meetup', onPress: navigation.goBack }}
          />
        }
      />
    </Page>
  );
}
