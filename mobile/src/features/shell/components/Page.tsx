import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Frame, type FrameProps } from '../../../components/Frame';
import { arrange } from '../../../theme/arrange';
import { StatusBanner } from '../../outbox/components/StatusBanner';
import { SoundBars } from './SoundBars';

type PageProps = FrameProps & {
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
};

/** A member's screen: the frame, the connection's state, and whatever is sounding. */
export function Page({ children, footer, ...frame }: PageProps) {
  const focused = useIsFocused();
  return (
    <Frame {...frame}>
      {focused && <StatusBanner />}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!!footer}
        style={arrange.fill}
      >
        <View style={arrange.fill}>{children}</View>
        {focused && !frame.tab && <SoundBars />}
        {footer}
      </KeyboardAvoidingView>
    </Frame>
  );
}
