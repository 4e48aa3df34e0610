import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme/tokens';
import { Hint } from './Hint';
import { Typography } from './Typography';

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

const SpoiltRow = () => (
  <Typography variant="caption" tone="muted" centred style={styles.spoiltRow}>
    This item can’t be shown.
  </Typography>
);

/** Wraps a list's `renderItem`, so that a row that crashes spoils only itself. */
export const rowByRow =
  <Row,>(render: (row: Row) => ReactNode) =>
  (row: Row) => (
    <ErrorBoundary FallbackComponent={SpoiltRow}>{render(row)}</ErrorBoundary>
  );

const styles = StyleSheet.create({
  fallback: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
  spoiltRow: { padding: space.lg },
});
