import Users from 'lucide-react-native/icons/users';
import { ownerOf } from '@porchlight/domain/ids';
import { goingList } from '../../api/posts';
import { Hint } from '../../components/Hint';
import { MemberList } from '../../features/members/components/MemberList';
import { Page } from '../../features/shell/components/Page';
import { useList } from '../../store/useList';
import type { ScreenProps } from '../../utils/routes';

export function GoingScreen({ navigation, route }: ScreenProps<'Going'>) {
  const { ids, paging } = useList(goingList(route.params.postId));
  return (
    <Page title="Who’s going">
      <MemberList
        data={ids.map(ownerOf)}
        paging={paging}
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
