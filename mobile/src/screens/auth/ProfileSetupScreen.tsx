import { callableInputs } from '@porchlight/domain/callables';
import { Field } from '../../components/Field';
import { Submit } from '../../components/Submit';
import { JoiningStep } from '../../features/account/components/JoiningStep';
import {
  AvatarPicker,
  sameAvatar,
} from '../../features/members/components/AvatarPicker';
import { ProfileFields } from '../../features/members/components/ProfileFields';
import { useRuntime } from '../../store/hooks';
import { useDraft } from '../../store/useDraft';
import { useDraftForm } from '../../store/useDraftForm';

export function ProfileSetupScreen() {
  const { me, call, sender } = useRuntime();
  const avatar = useDraft('profile', sameAvatar);

  const form = useDraftForm('profile', {
    schema: callableInputs.createProfile,
    initial: { handle: '', displayName: '', bio: '' },
    blame: { handleTaken: 'handle' },
    async onSubmit({ handle, ...profile }) {
      await call('createProfile', { handle, ...profile });
      const { attachments } = avatar.latest();
      if (attachments.length > 0) {
        sender.queue(
          { act: 'profile', id: me, profile, removesAvatar: false },
          attachments,
        );
      }
    },
  });

  return (
    <JoiningStep
      number={3}
      title="Set up your profile"
      text="This is how your neighbours will know you."
    >
      <AvatarPicker
        name={form.watch('displayName')}
        choice={avatar.draft}
        onChange={avatar.change}
      />
      <Field
        control={form.control}
        name="handle"
        label="Handle"
        kind="verbatim"
        hint="3 to 20 letters, digits or _. It can’t be changed later."
      />
      <ProfileFields control={form.control} />
      <Submit form={form} label="Enter Porchlight" />
    </JoiningStep>
  );
}
