import { eligibilitySchema } from '@porchlight/domain/account';
import { birthDateSchema } from '@porchlight/domain/age';
import { Submit } from '../../components/Submit';
import { useCheckedForm } from '../../components/useCheckedForm';
import {
  EligibilityFields,
  noEligibility,
} from '../../features/account/components/EligibilityFields';
import { JoiningStep } from '../../features/account/components/JoiningStep';
import {
  useSession,
  useSessionState,
} from '../../features/account/lib/session';

// Here the server judges the age, because only it can delete the sign-in that already exists.
const schema = eligibilitySchema.extend({ birthDate: birthDateSchema });

export function BirthDateScreen() {
  const { auth, enter } = useSession();
  const { notice } = useSessionState();
  const form = useCheckedForm({
    schema,
    initial: noEligibility,
    onSubmit: ({ birthDate }) => enter(() => auth.createRecord(birthDate)),
  });

  return (
    <JoiningStep
      title="Finish signing up"
      text="We still need your birth date."
    >
      <EligibilityFields control={form.control} />
      <Submit
        form={{ ...form, failure: form.failure ?? notice }}
        label="Continue"
      />
    </JoiningStep>
  );
}
