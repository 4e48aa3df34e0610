import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, StyleSheet, Text, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, typeScale } from '../../../theme/tokens';
import type { DatePickerProps } from '../../basics';
import { clampDate } from './clampDate';

/** iOS has the wheels but no dialog around them. */
export function NativeDatePicker(props: DatePickerProps) {
  const { minimum, maximum, onCancel } = props;
  const [shown, setShown] = useState(clampDate(props.value, minimum, maximum));
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <View style={[styles.card, { paddingBottom: insets.bottom }]}>
          <Text role="heading" maxFontSizeMultiplier={2} style={styles.title}>
            {props.title}
          </Text>
          <DateTimePicker
            mode={props.mode}
            display="spinner"
            themeVariant="dark"
            value={shown}
            minimumDate={minimum}
            maximumDate={maximum}
            onValueChange={(_event, date) => setShown(date)}
          />
          <View style={styles.buttons}>
            <Button {...button} onPress={() => onCancel()}>
              Cancel
            </Button>
            <Button
              {...button}
              mode="contained"
              onPress={() => props.onPick(shown)}
            >
              Done
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  card: {
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  title: { ...typeScale.title, color: colors.text, padding: space.lg },
  buttons: { flexDirection: 'row', gap: space.sm, padding: space.lg },
  button: { flex: 1, borderRadius: radii.pill },
  buttonContent: { minHeight: sizes.button },
});

const button = {
  style: styles.button,
  contentStyle: styles.buttonContent,
  labelStyle: typeScale.strong,
  maxFontSizeMultiplier: 2,
};
