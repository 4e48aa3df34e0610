import { useEffect } from 'react';
import { Image } from 'react-native';
import { useContent } from '../../../store/hooks';
import { stories } from '../../../store/overlay';
import { logFailure } from '../../../utils/errors';
import { useMediaUri } from '../../media/lib/useMediaUri';

/** Fetches a story's photo, or its video's poster, before it is shown. */
export function StoryPreload({ id }: { id: string }) {
  const media = useContent(stories, id)[0]?.media;
  const uri = useMediaUri(
    media?.type === 'video' ? media.thumbUrl : media?.url,
  );

  useEffect(() => {
    if (uri) {
      Image.prefetch(uri).catch(logFailure('loading a story ahead'));
    }
  }, [uri]);

  return null;
}
