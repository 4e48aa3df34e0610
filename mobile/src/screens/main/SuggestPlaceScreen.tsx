import { randomId } from '@porchlight/domain/ids';
import { useOverlays } from '../../components/overlays';
import { PlaceForm } from '../../features/places/components/PlaceForm';
import { Page } from '../../features/shell/components/Page';
import { useRuntime } from '../../store/hooks';
import type { ScreenProps } from '../../utils/routes';

export function SuggestPlaceScreen({
  navigation,
  route,
}: ScreenProps<'SuggestPlace'>) {
  const { sender } = useRuntime();
  const { tell } = useOverlays();
  return (
    <Page title="Suggest a place">
      <PlaceForm
        draftKey="place"
        initial={{
          ...route.params,
          name: '',
          category: 'other',
          description: '',
        }}
        label="Send for approval"
        onSubmit={place => {
          sender.queue({ act: 'place', id: randomId(), place });
          tell('Thank you. A moderator will take a look.');
          navigation.goBack();
        }}
      />
    </Page>
  );
}
