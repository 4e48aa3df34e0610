import type { Reducer } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {
  getStoredState,
  persistReducer,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type { KeyValueStorage } from '../../device/basics';
import { logFailure } from '../../utils/errors';

/** Raise it, and pass `migrate` below, when the shape of anything stored changes. */
const STORED_VERSION = 1;

type Tuning<Part> = Pick<
  PersistConfig<Part>,
  'transforms' | 'throttle' | 'blacklist'
>;

export type Shelf = ReturnType<typeof openShelf>;

/** One member's rows in the phone's storage. Replaceable rows give way to precious ones. */
export function openShelf(
  device: KeyValueStorage,
  memberId: string,
  onUnsavedChange: (keys: string[]) => void,
) {
  const keyPrefix = `porchlight:${memberId}:`;
  const keys = { precious: new Set<string>(), replaceable: new Set<string>() };
  const unsaved = new Map<string, string>();
  const damaged: string[] = [];
  let closed = false;

  const removeAll = (set: Set<string>) =>
    Promise.all([...set].map(key => device.removeItem(key)));

  async function save(key: string, value: string) {
    try {
      await device.setItem(key, value);
    } catch (error) {
      if (!keys.precious.has(key)) {
        throw error;
      }
      await removeAll(keys.replaceable);
      await device.setItem(key, value);
    }
  }

  async function saveOrKeep(key: string, value: string) {
    const failuresBefore = unsaved.size;
    try {
      await (closed || save(key, value));
      unsaved.delete(key);
    } catch (error) {
      logFailure(`saving ${key}`)(error);
      unsaved.set(key, value);
    }
    if (unsaved.size !== failuresBefore) {
      onUnsavedChange([...unsaved.keys()]);
    }
  }

  // One at a time, or a second try could overwrite a newer value.
  const inTurn = pLimit(1);
  const storage: KeyValueStorage = {
    getItem: key => device.getItem(key),
    removeItem: key => device.removeItem(key),
    setItem: (key, value) => inTurn(() => saveOrKeep(key, value)),
  };

  // Read here and not by redux-persist, which answers a failed read by saving an empty state.
  const restorer =
    (worth: keyof typeof keys) =>
    async <Part>(
      key: string,
      reducer: Reducer<Part>,
      tuning?: Tuning<Part>,
    ) => {
      const config = {
        key,
        keyPrefix,
        storage,
        version: STORED_VERSION,
        timeout: 0,
        ...tuning,
      };
      const rowKey = keyPrefix + key;
      keys[worth].add(rowKey);
      if (worth === 'precious') {
        keys.precious.add(`${rowKey}:damaged`);
      }
      const stored = await getStoredState(config).catch(
        async (error: unknown) => {
          logFailure(`reading ${key}`)(error);
          if (worth === 'precious') {
            if (!(error instanceof SyntaxError)) {
              throw error;
            }
            await save(
              `${rowKey}:damaged`,
              (await device.getItem(rowKey)) ?? '',
            );
            damaged.push(key);
          }
        },
      );
      const getStored = async () => stored as PersistedState;
      return persistReducer(
        { ...config, getStoredState: getStored },
        reducer,
      ) as Reducer as Reducer<Part>;
    };

  return {
    precious: restorer('precious'),
    replaceable: restorer('replaceable'),
    /** Precious rows that were unreadable, and have been set aside. */
    damaged,
    /** redux-persist writes a row only when it changes, so it never makes a failure good. */
    saveAgain: () =>
      inTurn(async () => {
        for (const [key, value] of [...unsaved]) {
          await saveOrKeep(key, value);
        }
      }),
    close: (clearing: (keyof typeof keys)[]) =>
      inTurn(() => {
        closed = true;
        return Promise.all(clearing.map(worth => removeAll(keys[worth])));
      }),
  };
}
