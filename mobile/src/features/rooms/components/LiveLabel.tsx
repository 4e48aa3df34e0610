import type { Room } from '@porchlight/domain/rooms';
import { Typography } from '../../../components/Typography';

export function LiveLabel({ room }: { room: Room }) {
  return (
    <Typography variant="overline" tone="danger">
      ● Live · {room.listenerCount} listening
    </Typography>
  );
}
