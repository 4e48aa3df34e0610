import type { BasicDevice } from '../../../mobile/src/device/basics';
import { logFailure } from '../../../mobile/src/utils/errors';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPullToRefresh } from './BrowserPullToRefresh';

function watchWindow(events: string[], report: () => void) {
  const watching = new AbortController();
  events.forEach(event =>
    window.addEventListener(event, report, { signal: watching.signal }),
  );
  report();
  return () => watching.abort();
}

export const browserBasics: BasicDevice = {
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  DatePicker: BrowserDatePicker,
  PullToRefresh: BrowserPullToRefresh,

  // Desktop Chromium has no share sheet, so this shows what would be shared.
  async share(message) {
    const sheet = document.createElement('dialog');
    const text = Object.assign(document.createElement('p'), {
      innerText: message,
    });
    const close = Object.assign(document.createElement('button'), {
      innerText: 'Close',
      onclick: () => sheet.close(),
    });
    Object.assign(sheet, {
      ariaLabel: 'Share',
      onclose: () => sheet.remove(),
    }).append(text, close);
    document.body.append(sheet);
    sheet.showModal();
  },

  copyText(text) {
    navigator.clipboard.writeText(text).catch(logFailure('copying'));
  },

  // A page cannot own a scheme, so a link goes after its #.
  watchLinks: onLink =>
    watchWindow(['hashchange'], () => {
      const link = window.location.hash.slice(1);
      if (link) {
        window.history.replaceState(
          null,
          '',
          window.location.pathname + window.location.search,
        );
        onLink(link);
      }
    }),

  watchNetwork: onChange =>
    watchWindow(['online', 'offline'], () => onChange(navigator.onLine)),

  // Browsers do not tell, so `?screenReader` in the address does.
  watchScreenReader: onChange =>
    watchWindow([], () =>
      onChange(new URLSearchParams(window.location.search).has('screenReader')),
    ),
};
