import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  notificationWording,
  type Notification,
} from '@porchlight/domain/notifications';
import { MemberText } from '../../../components/MemberText';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { timeOfDay } from '../../../utils/wording';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useName } from '../../members/lib/useName';
import { useOpenNotification } from '../lib/useOpenNotification';

type NotificationRowProps = { row: Notification; onOpen?(): void };

export function NotificationRow({ row, onOpen }: NotificationRowProps) {
  const open = useOpenNotification();
  const actor = useName(row.actorId);
  // Opening the list marks all as read, but what was new stays marked for this visit.
  const [isNew] = useState(!row.read);

  function press() {
    onOpen?.();
    open(row);
  }

  return (
    <Tappable onPress={press} style={[arrange.row, arrange.gutter, styles.row]}>
      {row.actorId ? (
        <MemberAvatar id={row.actorId} />
      ) : (
        <View style={styles.community}>
          <Megaphone size={sizes.icon} color={colors.lamp} />
        </View>
      )}
      <View style={arrange.fill}>
        <Typography>
          {row.actorId && <Typography variant="strong">{actor} </Typography>}
          {notificationWording[row.type]}
        </Typography>
        <MemberText variant="caption" tone="muted" text={row.detail} />
      </View>
      <View style={styles.facts}>
        <Typography variant="caption" tone="soft">
          {timeOfDay(row.createdAt)}
        </Typography>
        {isNew && (
          <Typography variant="label" tone="lamp">
            New
          </Typography>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.sm },
  community: {
    padding: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.lampWash,
  },
  facts: { alignItems: 'flex-end' },
});
