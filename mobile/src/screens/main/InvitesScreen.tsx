import Ticket from 'lucide-react-native/icons/ticket';
import { inviteList, inviteTable } from '../../api/members';
import { Hint } from '../../components/Hint';
import { Typography } from '../../components/Typography';
import { InviteCard } from '../../features/invites/components/InviteCard';
import { Page } from '../../features/shell/components/Page';
import { RowList } from '../../features/shell/components/RowList';
import { useMe } from '../../store/hooks';
import { useCall } from '../../store/useCall';
import { arrange } from '../../theme/arrange';

export function InvitesScreen() {
  const renewal = useCall('renewInvites', {});
  return (
    <Page title="My invites">
      <RowList
        source={inviteList(useMe())}
        table={inviteTable}
        Card={InviteCard}
        header={
          <Typography tone="muted" style={arrange.listed}>
            You can bring three people in. A code lasts 14 days; one that
            expires or is revoked is replaced.
          </Typography>
        }
        empty={
          <Hint
            icon={Ticket}
            title="No codes yet"
            text="Yours will show up here in a moment."
            action={{
              label: 'Get my codes',
              onPress: () => renewal.paging.refresh?.(),
            }}
          />
        }
      />
    </Page>
  );
}
