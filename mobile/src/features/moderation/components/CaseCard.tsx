import { StyleSheet, View } from 'react-native';
import { limits } from '@porchlight/domain/limits';
import {
  targetNames,
  type Case,
  type Evidence,
  type Verdict,
} from '@porchlight/domain/reports';
import { MemberText } from '../../../components/MemberText';
import { useOverlays } from '../../../components/overlays';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../components/useAction';
import { useRuntime } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { capitalised, counted, timeSince } from '../../../utils/wording';
import { MediaGallery } from '../../media/components/MediaGallery';
import { PlaybackProvider } from '../../voice/components/PlaybackProvider';
import { VoiceClip } from '../../voice/components/VoiceClip';
import { ReasonSheet } from './ReasonSheet';

function EvidenceView({ title, text, media }: Evidence) {
  const [first] = media;
  return (
    <View style={styles.evidence}>
      <MemberText variant="strong" text={title} />
      {first?.type === 'audio' ? (
        <PlaybackProvider>
          <VoiceClip
            track={{ id: first.url, title: 'Reported recording', media: first }}
          />
        </PlaybackProvider>
      ) : (
        first && <MediaGallery media={media} />
      )}
      <MemberText text={text} />
    </View>
  );
}

export function CaseCard({ row }: { row: Case }) {
  const { call } = useRuntime();
  const { present } = useOverlays();
  const moderate = (action: Verdict, reason?: string) =>
    call('moderate', {
      reportId: row.reports[0]?.id ?? '',
      action,
      ...(reason && { reason }),
    });
  const { busy, run } = useAction(moderate);

  const suspend = () =>
    present(close => (
      <ReasonSheet
        title={`Suspend ${row.authorName}`}
        label="Suspend until lifted"
        onSubmit={reason => moderate('suspend', reason)}
        onClose={close}
      />
    ));

  return (
    <View role="article" style={[arrange.card, arrange.listed]}>
      <View>
        <Typography variant="overline" tone="danger">
          {targetNames[row.targetType]} · {counted(row.reportCount, 'report')} ·{' '}
          {timeSince(row.openedAt)}
          {row.reportCount >= limits.reportsToHide && ' · hidden'}
        </Typography>
        <Typography variant="strong">{row.authorName}</Typography>
        <Typography variant="caption" tone="muted">
          {counted(row.removals, 'removal')} ·{' '}
          {counted(row.suspensions, 'suspension')}
          {row.inviterName && ` · invited by ${row.inviterName}`}
        </Typography>
      </View>
      {row.evidence.map((version, index) => (
        <EvidenceView key={index} {...version} />
      ))}
      {row.reports.map(({ id, reason, note }) => (
        <View key={id}>
          <Typography variant="label" tone="lamp">
            {capitalised(reason)}
          </Typography>
          <MemberText tone="muted" text={note} />
        </View>
      ))}
      <View style={arrange.wrap}>
        <PillButton
          compact
          look="quiet"
          label="Dismiss"
          disabled={busy}
          onPress={() => run('dismiss')}
        />
        {row.targetType !== 'user' && (
          <PillButton
            compact
            look="danger"
            label="Remove"
            disabled={busy}
            onPress={() => run('remove')}
          />
        )}
        <PillButton
          compact
          look="danger"
          label="Suspend"
          disabled={busy}
          onPress={suspend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.media,
    backgroundColor: colors.fill,
  },
});
