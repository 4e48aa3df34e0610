import { httpsCallable } from 'firebase/functions';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@porchlight/domain/callables';
import { SECOND } from '@porchlight/domain/limits';
import type { Firebase } from './firebase';
import { asProblem } from './problems';

export const callerFor =
  ({ functions }: Firebase) =>
  <Name extends CallableName>(name: Name, input: CallableInput<Name>) =>
    httpsCallable<CallableInput<Name>, CallableResult<Name>>(functions, name, {
      timeout: 30 * SECOND,
    })(input).then(({ data }) => data, asProblem);
