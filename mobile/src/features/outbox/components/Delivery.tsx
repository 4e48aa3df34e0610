import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Write } from '../../../api/writes';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useDevice } from '../../../device/device';
import { useRuntime, useStored } from '../../../store/hooks';
import type { OutboxItem } from '../../../store/outbox/outbox';
import { selectItem } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { colors, sizes, space } from '../../../theme/tokens';
import { describeWrite } from '../lib/unsent';

const REFUSED = 'Not sent. What it was for may no longer be available.';

/** The one way that anything queued, uploading or failed is drawn. */
export function Delivery({ item }: { item: OutboxItem }) {
  const { sender } = useRuntime();
  const { copyText } = useDevice();
  const progress = useStored(state => state.uploads[item.id]) ?? 1;
  const { words } = describeWrite(item.write);

  if (item.state === 'refused' || progress === 'failed') {
    return (
      <Notice
        text={
          item.state === 'refused'
            ? (item.problem ?? REFUSED)
            : 'The upload failed. We’ll keep trying.'
        }
      >
        <PillButton
          compact
          look="quiet"
          label="Retry"
          onPress={() => sender.retry(item.id)}
        />
        {words ? (
          <PillButton
            compact
            look="quiet"
            label="Copy"
            onPress={() => copyText(words)}
          />
        ) : null}
        <PillButton
          compact
          look="quiet"
          label="Discard"
          onPress={() => sender.discard(item.id)}
        />
      </Notice>
    );
  }

  return (
    <View style={styles.pending}>
      <View style={[arrange.row, styles.pending]}>
        <Clock size={sizes.smallIcon} color={colors.muted} />
        <Typography variant="caption" tone="muted">
          {progress < 1 ? `Uploading ${Math.round(progress * 100)}%` : 'Queued'}
        </Typography>
      </View>
      {progress < 1 && (
        <View>
          <ProgressBar aria-label="Upload" animatedValue={progress} />
        </View>
      )}
    </View>
  );
}

export function DeliveryOf({ act, id }: Pick<Write, 'act' | 'id'>) {
  const item = useStored(state => selectItem(state, act, id));
  return item && item.state !== 'sent' ? <Delivery item={item} /> : null;
}

const styles = StyleSheet.create({ pending: { gap: space.xs } });
