import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { WithoutRows } from '../../../components/PagedList';
import { PillButton } from '../../../components/PillButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { useCall } from '../../../store/useCall';
import { arrange } from '../../../theme/arrange';
import { useRoutes } from '../../../utils/routes';
import { MemberRow } from './MemberRow';

export function Suggestions() {
  const { result, paging } = useCall('suggestMembers', {});
  const { navigate } = useRoutes();

  if (!result?.memberIds.length) {
    const invite = (
      <View style={arrange.centre}>
        <PillButton
          look="quiet"
          icon={UserPlus}
          label="Invite a friend"
          onPress={() => navigate('Invites')}
        />
      </View>
    );
    return <WithoutRows paging={paging} shape="rows" empty={invite} />;
  }
  return (
    <View>
      <SectionLabel>People to follow</SectionLabel>
      {result.memberIds.map(id => (
        <MemberRow
          key={id}
          id={id}
          note={id === result.inviterId ? 'invited you' : undefined}
        />
      ))}
    </View>
  );
}
