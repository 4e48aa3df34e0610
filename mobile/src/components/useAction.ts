import { useState } from 'react';
import { useOverlays } from './overlays';

/** Runs what a button does, says while it is busy, and shows a failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const { tellFailure } = useOverlays();
  const [busy, setBusy] = useState(false);

  function run(...args: Args) {
    setBusy(true);
    action(...args)
      .finally(() => setBusy(false))
      .catch(tellFailure);
  }

  return { busy, run };
}
