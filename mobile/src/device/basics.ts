import type { ComponentType, ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** A modal picker, open for as long as it is mounted. */
export type DatePickerProps = {
  title: string;
  mode: 'date' | 'datetime';
  /** An instant in the device's zone. */
  value: Date;
  minimum?: Date;
  maximum?: Date;
  onPick(value: Date): void;
  onCancel(): void;
};

export type PullToRefreshProps = {
  refreshing: boolean;
  onRefresh(): void;
  /** Draws the list, with the platform's refresh control if it has one. */
  children(control?: ReactElement<RefreshControlProps>): ReactElement;
};

export type BasicDevice = {
  storage: KeyValueStorage;
  DatePicker: ComponentType<DatePickerProps>;
  PullToRefresh: ComponentType<PullToRefreshProps>;
  share(message: string): Promise<void>;
  copyText(text: string): void;
  /** Reports the link that opened the app, if any, then each later one. */
  watchLinks(onLink: (url: string) => void): () => void;
  /** Reports the present state, then each change. */
  watchNetwork(onChange: (connected: boolean) => void): () => void;
  /** Reports the present state, then each change. */
  watchScreenReader(onChange: (enabled: boolean) => void): () => void;
};
