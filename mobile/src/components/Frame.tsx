import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { arrange } from '../theme/arrange';
import { colors, sizes, space } from '../theme/tokens';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

export type FrameProps = {
  title?: ReactNode;
  /** In place of the back button; null for none. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** A tab has a large title, and runs on under the tab bar. */
  tab?: boolean;
  children: ReactNode;
};

const ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

function BackButton() {
  const navigation = useNavigation();
  return (
    <RoundButton
      label="Back"
      icon={ChevronLeft}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A screen's ground, safe area and header. */
export function Frame({
  title,
  tab,
  leading = !tab && <BackButton />,
  actions,
  children,
}: FrameProps) {
  return (
    <SafeAreaView edges={tab ? ABOVE_TAB_BAR : undefined} style={styles.frame}>
      <View style={styles.header}>
        {leading}
        <View style={arrange.fill}>
          {typeof title === 'string' ? (
            <Title text={title} large={tab} />
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </SafeAreaView>
  );
}

const ROOMY_WIDTH = 360;

function Title({ text, large }: { text: string; large?: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Typography
      role="heading"
      variant={large && width / fontScale >= ROOMY_WIDTH ? 'display' : 'title'}
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch + space.xl,
    paddingHorizontal: space.lg,
  },
});
