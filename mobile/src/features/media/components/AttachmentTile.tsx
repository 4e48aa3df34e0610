import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { previewRef, type Attachment } from '../../../media/attachment';
import { radii, sizes, space } from '../../../theme/tokens';
import { MediaImage } from './MediaImage';
import { InlineVideo } from './InlineVideo';

const SIDE = 3 * sizes.touch;

type AttachmentTileProps = {
  attachment: Attachment;
  index: number;
  count: number;
  onMove(to: number): void;
  onDescribe(): void;
  onRemove(): void;
};

export function AttachmentTile({
  attachment,
  index,
  count,
  onMove,
  onDescribe,
  onRemove,
}: AttachmentTileProps) {
  const media = previewRef(attachment);
  const isVideo = media.type === 'video';
  const name = isVideo ? 'video' : `photo ${index + 1}`;

  return (
    <View style={styles.tile}>
      <View style={[styles.picture, isVideo && styles.wide]}>
        {isVideo ? (
          <InlineVideo media={media} />
        ) : (
          <MediaImage thumb media={media} style={StyleSheet.absoluteFill} />
        )}
        <RoundButton
          label={`Remove ${name}`}
          icon={X}
          look="scrim"
          onPress={onRemove}
          style={styles.remove}
        />
        {index > 0 && (
          <RoundButton
            label={`Move ${name} earlier`}
            icon={ChevronLeft}
            look="scrim"
            onPress={() => onMove(index - 1)}
            style={styles.earlier}
          />
        )}
        {index < count - 1 && (
          <RoundButton
            label={`Move ${name} later`}
            icon={ChevronRight}
            look="scrim"
            onPress={() => onMove(index + 1)}
            style={styles.later}
          />
        )}
      </View>
      {!isVideo && (
        <PillButton
          compact
          label={media.alt ? 'Described' : 'Describe'}
          aria-label={
            media.alt ? `Described ${name}, edit` : `Describe ${name}`
          }
          icon={media.alt ? Check : undefined}
          look={media.alt ? 'wash' : 'quiet'}
          onPress={onDescribe}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.sm },
  picture: {
    minWidth: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderRadius: radii.media,
  },
  wide: { width: 2 * SIDE, height: 1.5 * SIDE },
  remove: { position: 'absolute', top: space.xs, left: space.xs },
  earlier: { position: 'absolute', bottom: space.xs, left: space.xs },
  later: { position: 'absolute', bottom: space.xs, right: space.xs },
});
