import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { commit } from '../../api/commit';
import { listen } from '../../api/listen';
import { RuntimeContext } from '../hooks';
import { openRuntime } from '../runtime';
import { createDisk } from './disk';

// The real store, outbox and hooks run. A test says what `listen` and `commit` answer, and when.
jest.mock('../../api/listen', () => ({ listen: jest.fn() }));
jest.mock('../../api/commit', () => ({ commit: jest.fn() }));
jest.mock('../../api/firebase', () => ({ reconnect: async () => {} }));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 12) });
});
afterEach(() => {
  jest.clearAllTimers();
});

export const pass = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));

function answerTo(target, documents) {
  if (typeof target === 'string') {
    return documents.has(target) ? [documents.get(target)] : [];
  }
  const { collection, where = [], orderBy, ascending, after, limit } = target;
  const compare = (a, b) => {
    const field = a[orderBy] === b[orderBy] ? 'id' : orderBy;
    const rising = Number(a[field] > b[field]) - Number(a[field] < b[field]);
    return ascending ? rising : -rising;
  };
  const cursor = after && { id: after.id, [orderBy]: after.order };
  return [...documents]
    .filter(([path, { id }]) => path === `${collection}/${id}`)
    .map(([, document]) => document)
    .filter(each =>
      where.every(([field, , value]) => [value].flat().includes(each[field])),
    )
    .filter(each => !cursor || compare(each, cursor) > 0)
    .sort(compare)
    .slice(0, limit);
}

export function createServer() {
  const documents = new Map();
  const listeners = new Set();
  listen.mockReset().mockImplementation((_, target, listener) => {
    const entry = { target, ...listener };
    listeners.add(entry);
    return () => listeners.delete(entry);
  });
  commit.mockReset().mockResolvedValue('sent');

  /** One round trip: each listener whose result has changed hears of it, in order of opening. */
  async function answerOnce() {
    await pass();
    let answered = false;
    for (const listener of [...listeners]) {
      const answer = answerTo(listener.target, documents);
      if (listeners.has(listener) && listener.last !== JSON.stringify(answer)) {
        listener.last = JSON.stringify(answer);
        act(() => listener.onDocuments(answer));
        answered = true;
      }
    }
    return answered;
  }

  return {
    commit,
    listeners,
    answerOnce,
    put: (collection, ...rows) =>
      rows.forEach(row => documents.set(`${collection}/${row.id}`, row)),
    remove: path => documents.delete(path),
    async answer() {
      for (let round = 0; await answerOnce(); round++) {
        if (round > 100) {
          throw new Error('The app never stops opening listeners.');
        }
      }
    },
  };
}

export async function openPhone({
  me = 'ana',
  disk = createDisk(),
  online = true,
  mediaStore = null,
} = {}) {
  let tellNetwork;
  const files = {
    locate: async name => `file:///${name}`,
    removeKept: jest.fn(async () => {}),
  };
  const runtime = await openRuntime(
    { auth: { onIdTokenChanged: () => () => {} } },
    {
      storage: disk,
      files,
      mediaStore,
      watchNetwork(onChange) {
        tellNetwork = onChange;
        onChange(online);
        return () => {};
      },
    },
    me,
  );
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <NavigationContainer>{children}</NavigationContainer>
      </Provider>
    </RuntimeContext>
  );
  const views = [];
  async function close(clearing = 'nothing') {
    views.forEach(view => view.unmount());
    await runtime.close(clearing);
  }

  return {
    ...runtime,
    disk,
    files,
    close,
    state: runtime.store.getState,
    items: () => runtime.store.getState().outbox.items,
    queue: (...item) => act(() => runtime.sender.queue(...item)),
    async setOnline(connected) {
      act(() => {
        tellNetwork(connected);
      });
      await pass();
    },
    show(hook) {
      views.push(renderHook(hook, { wrapper }));
      return views.at(-1);
    },
    async restart(options) {
      await close();
      return openPhone({ me, disk, mediaStore, ...options });
    },
  };
}
