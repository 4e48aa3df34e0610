import type { AudioSession } from '../../../audio/audioSession';
import type { RoomAudio } from '../../../device/roomAudio';
import type { Runtime } from '../../../store/runtime';
import type { State } from '../../../store/state';
import { visit } from '../../../store/visit';
import { createRequiredContext } from '../../../utils/requiredContext';
import { attendRoom, type Attendance } from './attendRoom';

/** A member is in at most one room. */
export function createRoomDoor(
  runtime: Runtime,
  audio: RoomAudio,
  session: AudioSession,
) {
  let attendance: Attendance | undefined;

  let leaving: Promise<void> | undefined;

  function leave() {
    leaving = attendance?.leave();
    attendance = undefined;
    runtime.store.dispatch(visit.actions.closed());
  }

  return {
    leave,
    inside: () => attendance,
    /** Settles once the server has been told of the last leaving. */
    left: async () => leaving,
    enter(roomId: string) {
      leave();
      runtime.store.dispatch(visit.actions.began(roomId));
      attendance = attendRoom(runtime, audio, session, roomId);
    },
  };
}

export const [RoomDoorContext, useRoomDoor] =
  createRequiredContext<ReturnType<typeof createRoomDoor>>('RoomDoor');

export const selectOngoingVisit = (state: State) =>
  state.visit?.farewell === null ? state.visit : null;
