/** How often a recording or a playing sound reports. */
export const VOICE_TICK_MS = 100;

export const SILENCE_DB = -160;

export type RecorderTick = {
  elapsedMs: number;
  /** From `SILENCE_DB` to 0. */
  decibels: number;
};

export type Recording = {
  /** Gives the address of the temporary file. Call it once. */
  stop(): Promise<string>;
};

export type SoundEvents = {
  onProgress(positionMs: number): void;
  onEnd(): void;
  /** The system stopped the sound before its end, as for a call. */
  onInterrupted(): void;
};

export type Sound = {
  pause(): Promise<unknown>;
  resume(): Promise<unknown>;
  seek(positionMs: number): Promise<unknown>;
  /** Only while playing: on Android it would start a paused sound. */
  setSpeed(speed: number): Promise<unknown>;
  /** Frees the sound for good. */
  stop(): Promise<unknown>;
};

export type VoiceDevice = {
  recorder: {
    /** Has no length limit. When the system takes the microphone, the ticks just stop. */
    start(onTick: (tick: RecorderTick) => void): Promise<Recording>;
  };
  player: {
    /** Resolves once the sound plays, from its beginning and at normal speed. */
    start(url: string, events: SoundEvents): Promise<Sound>;
  };
};
