import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/tokens';
import { Hint } from './Hint';

function Fallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <View style={styles.fallback}>
      <Hint
        icon={LightbulbOff}
        title="Something went wrong"
        text="Your drafts and anything unsent are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Catches a crash below it, and offers to mount it afresh. */
export function Recovery({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Fallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  fallback: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
});
