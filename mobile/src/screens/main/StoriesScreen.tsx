import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ownerOf } from '@porchlight/domain/ids';
import { StoryPreload } from '../../features/stories/components/StoryPreload';
import { StorySlide } from '../../features/stories/components/StorySlide';
import { useRings } from '../../features/stories/lib/useRings';
import { arrange } from '../../theme/arrange';
import type { ScreenProps } from '../../utils/routes';

export function StoriesScreen({ navigation, route }: ScreenProps<'Stories'>) {
  const { authorIds } = route.params;
  const { rings } = useRings();
  const live = authorIds
    .flatMap(authorId => rings.filter(ring => ring.authorId === authorId))
    .flatMap(({ stories }) =>
      stories.map(({ id, seen }, index) => ({
        id,
        seen,
        index,
        count: stories.length,
      })),
    );

  // The order is fixed on opening. A story that expires or is deleted is passed over.
  const [order] = useState(() => live.map(({ id }) => id));
  const [position, setPosition] = useState(() =>
    Math.max(
      0,
      live.findIndex(({ id, seen }) => !seen && ownerOf(id) === authorIds[0]),
    ),
  );
  const slides = live
    .map(slide => ({ ...slide, place: order.indexOf(slide.id) }))
    .filter(({ place }) => place >= 0);
  const [current, next] = slides.filter(({ place }) => place >= position);
  const previous = slides.filter(({ place }) => place < position).at(-1);

  const finished = useIsFocused() && !current;
  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  return (
    <SafeAreaView style={arrange.fill}>
      <KeyboardAvoidingView behavior="padding" style={arrange.fill}>
        {current && (
          <StorySlide
            key={current.id}
            {...current}
            onNext={() => setPosition(now => Math.max(now, current.place + 1))}
            onPrevious={() => previous && setPosition(previous.place)}
            onClose={() => setPosition(Infinity)}
          />
        )}
        {next && <StoryPreload id={next.id} />}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
