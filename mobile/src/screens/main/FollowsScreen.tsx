import Users from 'lucide-react-native/icons/users';
import { Hint } from '../../components/Hint';
import { MemberList } from '../../features/members/components/MemberList';
import { Page } from '../../features/shell/components/Page';
import type { ScreenProps } from '../../utils/routes';
import { capitalised } from '../../utils/wording';

export function FollowsScreen({ navigation, route }: ScreenProps<'Follows'>) {
  const { memberId, side } = route.params;

  return (
    <Page title={capitalised(side)}>
      <MemberList
        list={side}
        id={memberId}
        empty={
          <Hint
            icon={Users}
            title="Nobody yet"
            text="There are more neighbours to meet."
            action={{
              label: 'Find people',
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
    </Page>
  );
}
