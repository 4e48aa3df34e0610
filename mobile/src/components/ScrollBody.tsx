import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, space } from '../theme/tokens';

/** The body of a form or a page of text. It keeps the focused field above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.field}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
