import { ownerOf } from '@porchlight/domain/ids';
import type { RoomAction } from '@porchlight/domain/rooms';
import { useOverlays } from '../../../components/overlays';
import { useRuntime } from '../../../store/hooks';
import { useRoutes } from '../../../utils/routes';
import { selectOngoingVisit, useRoomDoor } from './roomDoor';

export function useRoomMoves() {
  const { me, store } = useRuntime();
  const { confirm, tellFailure } = useOverlays();
  const { navigate } = useRoutes();
  const door = useRoomDoor();
  const currentRoomId = () =>
    selectOngoingVisit(store.getState())?.roomId ?? '';

  /** Resolves with false if the host decides to stay. */
  async function leave() {
    const sure =
      ownerOf(currentRoomId()) !== me ||
      (await confirm({
        title: 'End your room?',
        text: 'When the host leaves, the room ends for everyone.',
        confirmLabel: 'End for everyone',
        cancelLabel: 'Stay',
      }));
    if (sure) {
      door.leave();
    }
    return sure;
  }

  return {
    leave,

    async join(roomId: string) {
      if (currentRoomId() !== roomId) {
        if (!(await leave())) {
          return;
        }
        door.enter(roomId);
      }
      navigate('Room', { roomId }, { pop: true });
    },

    act(action: RoomAction, memberId?: string) {
      door.inside()?.act(action, memberId).catch(tellFailure);
    },
  };
}
