import { profileSchema } from '@porchlight/domain/members';
import { ScrollBody } from '../../components/ScrollBody';
import { Submit } from '../../components/Submit';
import {
  AvatarPicker,
  sameAvatar,
} from '../../features/members/components/AvatarPicker';
import { ProfileFields } from '../../features/members/components/ProfileFields';
import { Page } from '../../features/shell/components/Page';
import { useMember, useRuntime } from '../../store/hooks';
import { useDraft } from '../../store/useDraft';
import { useDraftForm } from '../../store/useDraftForm';
import type { ScreenProps } from '../../utils/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { me, sender } = useRuntime();
  const member = useMember(me);
  const avatar = useDraft('profile', sameAvatar);

  const form = useDraftForm('profile', {
    schema: profileSchema,
    initial: { displayName: member?.displayName ?? '', bio: member?.bio ?? '' },
    onSubmit(profile) {
      const { attachments, removesAvatar } = avatar.draft;
      sender.queue(
        { act: 'profile', id: me, profile, removesAvatar },
        attachments,
      );
      navigation.goBack();
    },
  });

  return (
    <Page title="Edit profile">
      <ScrollBody>
        <AvatarPicker
          name={form.watch('displayName')}
          currentUrl={member?.avatarUrl}
          choice={avatar.draft}
          onChange={avatar.change}
        />
        <ProfileFields control={form.control} />
        <Submit form={form} label="Save" />
      </ScrollBody>
    </Page>
  );
}
