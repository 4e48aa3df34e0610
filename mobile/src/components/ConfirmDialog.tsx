import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { colors, radii, space } from '../theme/tokens';
import { ModalLayer } from './ModalLayer';
import type { Question } from './overlays';
import { PillButton } from './PillButton';
import { Typography } from './Typography';

type ConfirmDialogProps = Question & { onAnswer(confirmed: boolean): void };

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  onAnswer,
}: ConfirmDialogProps) {
  const cancel = () => onAnswer(false);
  return (
    <ModalLayer label={title} onClose={cancel}>
      <Dialog visible onDismiss={cancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <Typography tone="muted">{text}</Typography>
          <PillButton
            look="danger"
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <PillButton look="quiet" label={cancelLabel} onPress={cancel} />
        </ScrollView>
      </Dialog>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl, paddingTop: 0 },
});
