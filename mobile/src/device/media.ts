import type { ComponentType } from 'react';
import type { MediaStore } from './mediaStore';

export type Patch = { position: number; bytes: Uint8Array };

/** A `uri` lasts only for this run of the app. A kept file's `name` outlasts restarts and updates. */
export type MediaFiles = {
  size(uri: string): Promise<number>;
  /** The range is not empty and lies within the file. */
  read(uri: string, position: number, length: number): Promise<Uint8Array>;
  /** Keeps a copy, with the patches written over it. */
  keepCopy(name: string, uri: string, patches: Patch[]): Promise<void>;
  keepBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** A kept file's uri, or null if it is gone. */
  locate(name: string): Promise<string | null>;
  /** Both succeed for a missing file. */
  removeKept(name: string): Promise<void>;
  removeTemporary(uri: string): Promise<void>;
};

export type PickerRequest = {
  source: 'library' | 'camera';
  accept: 'photo' | 'video' | 'any';
  limit: number;
};

/** Gives temporary files, none if cancelled. They can be more than asked for, and of any format. */
export type MediaPicker = (request: PickerRequest) => Promise<string[]>;

/** Each gives a temporary file, which can be the input itself and can still hold a location. */
export type MediaShrinker = {
  image(uri: string, longestSide: number): Promise<string>;
  video(uri: string, longestSide: number): Promise<string>;
  poster(videoUri: string): Promise<string>;
};

/** Fills its parent. Mount it only while holding the audio session. */
export type VideoProps = {
  uri: string;
  paused: boolean;
  controls: boolean;
  onReady(): void;
  onProgress(seconds: number): void;
  onEnd(): void;
  onError(cause: unknown): void;
};

export type MediaDevice = {
  mediaStore: MediaStore | null;
  files: MediaFiles;
  picker: MediaPicker;
  shrinker: MediaShrinker;
  Video: ComponentType<VideoProps>;
};
