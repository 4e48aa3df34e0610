import { useEffect, useState } from 'react';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@porchlight/domain/callables';
import type { Paging } from '../components/PagedList';
import { logFailure } from '../utils/errors';
import { useRuntime } from './hooks';

/** Asks a function whenever the input changes. The last answer stays while the next one loads. */
export function useCall<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  delayMs = 0,
) {
  const { call } = useRuntime();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{
    to: string;
    result?: CallableResult<Name>;
  }>();
  const question = JSON.stringify({ input, tries });

  useEffect(() => {
    let current = true;
    const timer = setTimeout(() => {
      call(name, JSON.parse(question).input).then(
        result => current && setAnswer({ to: question, result }),
        (error: unknown) => {
          logFailure(`calling ${name}`)(error);
          return current && setAnswer({ to: question });
        },
      );
    }, delayMs);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [call, name, question, delayMs]);

  const settled = answer?.result ? 'ready' : 'failed';
  const paging: Paging = {
    status: answer?.to === question ? settled : 'loading',
    refresh: async () => setTries(tries + 1),
  };
  return { result: answer?.result, paging };
}
