import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Reaction, Room } from '@porchlight/domain/rooms';

/** The member's stay in a room, which goes on while they use the rest of the app. */
export type Visit = {
  roomId: string;
  room: Room | null;
  /** Why it is over, once it is. */
  farewell: string | null;
  talkingIds: string[];
  unreachableIds: string[];
  loudspeaker: boolean;
  /** The latest, for floating up the screen. */
  reactions: { key: string; reaction: Reaction }[];
};

export const visit = createSlice({
  name: 'visit',
  initialState: null as Visit | null,
  reducers: {
    began: (_, { payload: roomId }: PayloadAction<string>) => ({
      roomId,
      room: null,
      farewell: null,
      talkingIds: [],
      unreachableIds: [],
      loudspeaker: true,
      reactions: [],
    }),
    changed: (state, { payload }: PayloadAction<Partial<Visit>>) =>
      state && { ...state, ...payload },
    reacted(state, { payload }: PayloadAction<Visit['reactions'][number]>) {
      state?.reactions.push(payload);
    },
    reactionFaded(state) {
      state?.reactions.shift();
    },
    closed: () => null,
  },
});
