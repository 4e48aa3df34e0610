import type { Room } from '@porchlight/domain/rooms';
import { Typography } from '../../../components/Typography';

export function LiveLabel({ room }: { room: Room }) {
  return (
    <Typography variant="overline" tone="danger" maxFontSizeMultiplier={1.4}>
      ● Live · {room.listenerCount} listening
    </Typography>
  );
}
