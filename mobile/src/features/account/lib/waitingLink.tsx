import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDevice } from '../../../device/device';
import { logFailure } from '../../../utils/errors';
import { parseLink, type Link } from '../../../utils/links';
import { createRequiredContext } from '../../../utils/requiredContext';

const STORAGE_KEY = 'porchlight:link';

const [WaitingLinkContext, useWaitingLink] = createRequiredContext<{
  link: Link | null;
  done(): void;
}>('WaitingLink');
export { useWaitingLink };

/** Holds an opened link until the member is past the gate. An invite outlasts closing the app. */
export function WaitingLinkProvider({ children }: { children: ReactNode }) {
  const { storage, watchLinks } = useDevice();
  const [link, setLink] = useState<Link | null>(null);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then(url => setLink(newer => newer ?? parseLink(url ?? '')))
      .catch(logFailure('reading an invite link'));

    return watchLinks(url => {
      const opened = parseLink(url);
      setLink(earlier => opened ?? earlier);
      if (opened?.kind === 'invite') {
        storage
          .setItem(STORAGE_KEY, url)
          .catch(logFailure('keeping an invite link'));
      }
    });
  }, [storage, watchLinks]);

  const value = useMemo(
    () => ({
      link,
      done() {
        setLink(null);
        storage
          .removeItem(STORAGE_KEY)
          .catch(logFailure('clearing an invite link'));
      },
    }),
    [link, storage],
  );

  return <WaitingLinkContext value={value}>{children}</WaitingLinkContext>;
}
