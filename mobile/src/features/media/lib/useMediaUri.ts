import { useEffect, useState } from 'react';
import { useDevice } from '../../../device/device';
import { resolveMediaUrl } from '../../../media/address';
import { LOCAL_SCHEME } from '../../../media/attachment';
import { logFailure } from '../../../utils/errors';

/** The address to load: undefined while it is looked up, null if this device cannot load it. */
export function useMediaUri(
  url: string | null | undefined,
): string | null | undefined {
  const device = useDevice();
  const [found, setFound] = useState<{ url: string; uri: string | null }>();
  const localUrl = url?.startsWith(LOCAL_SCHEME) ? url : null;

  useEffect(() => {
    if (!localUrl) {
      return;
    }
    let wanted = true;
    const settle = (uri: string | null) =>
      wanted && setFound({ url: localUrl, uri });
    resolveMediaUrl(device, localUrl).then(settle, cause => {
      logFailure('finding an unsent file')(cause);
      settle(null);
    });
    return () => {
      wanted = false;
    };
  }, [device, localUrl]);

  if (localUrl) {
    return found?.url === localUrl ? found.uri : undefined;
  }
  return (url && device.mediaStore?.resolve(url)) || null;
}
