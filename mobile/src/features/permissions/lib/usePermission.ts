import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../../device/device';
import type { Permission } from '../../../device/permissions';
import { logFailure } from '../../../utils/errors';

type Answer = 'granted' | 'refused' | 'open';

export function usePermission(permission: Permission) {
  const { permissions } = useDevice();
  const [answer, setAnswer] = useState<Answer>('open');

  useEffect(() => {
    async function check() {
      const state = await permissions.check(permission);
      setAnswer(before => {
        if (state === 'granted') {
          return 'granted';
        }
        // On Android a check never says blocked, so it cannot undo a refusal.
        return state === 'blocked' || before === 'refused' ? 'refused' : 'open';
      });
    }
    const refresh = () => {
      check().catch(logFailure(`checking the ${permission} permission`));
    };

    refresh();
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refresh();
      }
    });
    return () => watch.remove();
  }, [permission, permissions]);

  const request = useCallback(async () => {
    const granted = (await permissions.request(permission)) === 'granted';
    setAnswer(granted ? 'granted' : 'refused');
    return granted;
  }, [permission, permissions]);

  return {
    granted: answer === 'granted',
    refused: answer === 'refused',
    request,
  };
}
