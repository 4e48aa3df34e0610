import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardController,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange } from '../theme/arrange';
import { colors, radii, sizes, space } from '../theme/tokens';
import { ModalLayer } from './ModalLayer';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

type SheetProps = { title: string; onClose(): void; children: ReactNode };

const Grip = () => <View style={styles.grip} />;

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        // While typing, a tap outside means putting the keyboard away, not losing the text.
        onPress={() =>
          KeyboardController.isVisible() ? Keyboard.dismiss() : onClose()
        }
        style={styles.scrim}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={styles.passThrough}>
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={insets.top + space.lg}
            onClose={onClose}
            handleComponent={Grip}
            backgroundComponent={null}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { marginBottom: insets.bottom }]}>
                <View style={arrange.row}>
                  <Typography
                    role="heading"
                    variant="title"
                    style={arrange.fill}
                  >
                    {title}
                  </Typography>
                  <RoundButton label="Close" icon={X} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: sizes.touch,
    height: space.xs,
    marginVertical: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
