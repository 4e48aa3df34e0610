import Users from 'lucide-react-native/icons/users';
import { followList, followSides } from '../../api/members';
import { Hint } from '../../components/Hint';
import { MemberList } from '../../features/members/components/MemberList';
import { Page } from '../../features/shell/components/Page';
import { useMe } from '../../store/hooks';
import { useList } from '../../store/useList';
import type { ScreenProps } from '../../utils/routes';
import { capitalised } from '../../utils/wording';

export function FollowsScreen({ navigation, route }: ScreenProps<'Follows'>) {
  const { memberId, side } = route.params;
  const { ids, paging } = useList(followList(useMe(), memberId, side));

  return (
    <Page title={capitalised(side)}>
      <MemberList
        data={ids.map(followSides[side].listed)}
        paging={paging}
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
