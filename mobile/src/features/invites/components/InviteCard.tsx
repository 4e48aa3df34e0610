import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { inviteStanding, type Invite } from '@porchlight/domain/invites';
import { useOverlays } from '../../../components/overlays';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../components/useAction';
import { useDevice } from '../../../device/device';
import { useRuntime } from '../../../store/hooks';
import { serverNow } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { linkTo } from '../../../utils/links';
import { capitalised, shortDate } from '../../../utils/wording';
import { MemberRow } from '../../members/components/MemberRow';

const tones = {
  unused: 'lamp',
  used: 'success',
  revoked: 'soft',
  expired: 'soft',
} as const;

export function InviteCard({ row: invite }: { row: Invite }) {
  const { call, store } = useRuntime();
  const device = useDevice();
  const { confirm } = useOverlays();
  const code = invite.id;
  const standing = inviteStanding(invite, serverNow(store.getState()));
  const until = shortDate(invite.expiresAt);

  const share = useAction(() =>
    device.share(
      `Join me on Porchlight. Your invite code is ${code}, good until ${until}.\n${linkTo({ kind: 'invite', id: code })}`,
    ),
  );

  const revoke = useAction(async () => {
    const question = {
      title: `Revoke ${code}?`,
      text: 'Nobody will be able to join with it.',
      confirmLabel: 'Revoke code',
    };
    return (await confirm(question)) && call('revokeInvite', { code });
  });

  return (
    <View role="article" style={[arrange.card, arrange.listed, arrange.gutter]}>
      <View style={[arrange.wrap, arrange.spread]}>
        <Typography
          selectable
          variant="title"
          tone={standing === 'unused' ? 'text' : 'soft'}
          style={styles.code}
        >
          {code}
        </Typography>
        <Typography variant="label" tone={tones[standing]}>
          {capitalised(standing)}
          {standing === 'unused' && ` · until ${until}`}
        </Typography>
      </View>
      {invite.usedBy && <MemberRow id={invite.usedBy} note="joined" />}
      {standing === 'unused' && (
        <View style={arrange.wrap}>
          <PillButton
            compact
            icon={Share}
            label="Share"
            aria-label={`Share ${code}`}
            onPress={share.run}
          />
          <PillButton
            compact
            look="quiet"
            label="Revoke"
            aria-label={`Revoke ${code}`}
            busy={revoke.busy}
            onPress={revoke.run}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
