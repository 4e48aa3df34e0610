import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOverlays } from '../../../components/overlays';
import { useDevice } from '../../../device/device';
import { previewRef, type Attachment } from '../../../media/attachment';
import { discardAttachment } from '../../../media/upload';
import { space } from '../../../theme/tokens';
import { logFailure } from '../../../utils/errors';
import { AttachmentTile } from './AttachmentTile';
import { DescriptionSheet } from './DescriptionSheet';

type AttachmentTrayProps = {
  attachments: Attachment[];
  onChange(attachments: Attachment[]): void;
};

/** The photos or the video of a draft. */
export function AttachmentTray({ attachments, onChange }: AttachmentTrayProps) {
  const device = useDevice();
  const { present } = useOverlays();
  const shown = attachments.filter(({ type }) => type !== 'audio');
  const without = ({ id }: Attachment) =>
    attachments.filter(other => other.id !== id);

  // More photos can finish being prepared while a description is being typed.
  const latest = useRef({ attachments, onChange });
  useEffect(() => {
    latest.current = { attachments, onChange };
  });

  function move(attachment: Attachment, to: number) {
    const reordered = without(attachment);
    reordered.splice(to, 0, attachment);
    onChange(reordered);
  }

  function remove(attachment: Attachment) {
    onChange(without(attachment));
    discardAttachment(device, attachment).catch(
      logFailure('discarding an attachment'),
    );
  }

  function saveDescription(id: string, alt: string) {
    latest.current.onChange(
      latest.current.attachments.map(each =>
        each.id === id ? { ...each, alt } : each,
      ),
    );
  }

  const describe = (attachment: Attachment) =>
    present(close => (
      <DescriptionSheet
        photo={previewRef(attachment)}
        onDone={alt => {
          saveDescription(attachment.id, alt);
          close();
        }}
      />
    ));

  return shown.length === 0 ? null : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.tiles}
    >
      {shown.map((attachment, index) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          index={index}
          count={shown.length}
          onMove={to => move(attachment, to)}
          onDescribe={() => describe(attachment)}
          onRemove={() => remove(attachment)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0 },
  tiles: { gap: space.sm },
});
