import { PlaceForm } from '../../features/places/components/PlaceForm';
import { Page } from '../../features/shell/components/Page';
import { useRuntime } from '../../store/hooks';
import type { ScreenProps } from '../../utils/routes';

export function CorrectPlaceScreen({
  navigation,
  route: { params: place },
}: ScreenProps<'CorrectPlace'>) {
  const { call } = useRuntime();
  return (
    <Page title="Correct a place">
      <PlaceForm
        draftKey={`place/${place.id}`}
        initial={place}
        label="Save"
        onSubmit={details =>
          call('correctPlace', { ...details, placeId: place.id }).then(
            navigation.goBack,
          )
        }
      />
    </Page>
  );
}
