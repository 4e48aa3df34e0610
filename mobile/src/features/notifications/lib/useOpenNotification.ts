import type { Notification } from '@porchlight/domain/notifications';
import { useOpenProfile, useRoutes } from '../../../utils/routes';
import { useShowPolicy } from '../../account/lib/useShowPolicy';

export function useOpenNotification() {
  const { navigate } = useRoutes();
  const openProfile = useOpenProfile();
  const showPolicy = useShowPolicy();

  return ({ type, targetId }: Notification) => {
    switch (type) {
      case 'follow':
        return openProfile(targetId);
      case 'under_review':
      case 'removed':
        return showPolicy('rules');
      case 'place_approved':
      case 'place_rejected':
        return navigate(
          'Tabs',
          { screen: 'Map', params: { placeId: targetId } },
          { pop: true },
        );
      default:
        return navigate('Post', { postId: targetId });
    }
  };
}
