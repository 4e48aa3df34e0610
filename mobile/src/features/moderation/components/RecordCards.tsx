import { View } from 'react-native';
import type { LogEntry, Suspension } from '@porchlight/domain/reports';
import { MemberText } from '../../../components/MemberText';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../components/useAction';
import { useRuntime } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { dayName, timeOfDay } from '../../../utils/wording';

const deeds: Record<LogEntry['act'], string> = {
  dismiss: 'dismissed a case',
  remove: 'removed content',
  suspend: 'suspended a member',
  restore: 'undid a removal',
  lift: 'lifted a suspension',
  approve_place: 'approved a place',
  reject_place: 'rejected a place',
  correct_place: 'corrected a place',
  withdraw_place: 'withdrew a place',
  make_codes: 'made invite codes',
};

type RecordCardProps = {
  title: string;
  lines: string[];
  at: number;
  reversal?: { label: string; run(): Promise<void> } | null;
};

function RecordCard({ title, lines, at, reversal }: RecordCardProps) {
  const { busy, run } = useAction(async () => reversal?.run());
  return (
    <View role="article" style={[arrange.card, arrange.listed]}>
      <View>
        <Typography variant="caption" tone="soft">
          {dayName(at)}, {timeOfDay(at)}
        </Typography>
        <Typography variant="strong">{title}</Typography>
        <MemberText tone="muted" text={lines.filter(Boolean).join('\n')} />
      </View>
      {reversal && (
        <PillButton
          compact
          look="quiet"
          label={reversal.label}
          busy={busy}
          onPress={run}
        />
      )}
    </View>
  );
}

export function LogCard({ row }: { row: LogEntry }) {
  const { call } = useRuntime();
  return (
    <RecordCard
      title={`${row.moderatorName} ${deeds[row.act]}`}
      lines={[row.subject, row.reason]}
      at={row.createdAt}
      reversal={
        row.undo && {
          label: 'Undo removal',
          run: () => call('undoRemoval', { logId: row.id }),
        }
      }
    />
  );
}

export function SuspensionCard({ row }: { row: Suspension }) {
  const { call } = useRuntime();
  return (
    <RecordCard
      title={row.name}
      lines={[row.reason]}
      at={row.createdAt}
      reversal={{
        label: 'Lift suspension',
        run: () => call('liftSuspension', { memberId: row.id }),
      }}
    />
  );
}
