import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo, Linking, Share } from 'react-native';
import { logFailure } from '../../../utils/errors';
import type { BasicDevice } from '../../basics';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePullToRefresh } from './NativePullToRefresh';

// Left on, the library polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeBasics: BasicDevice = {
  storage: createAsyncStorage('porchlight'),
  DatePicker: NativeDatePicker,
  PullToRefresh: NativePullToRefresh,

  async share(message) {
    await Share.share({ message });
  },

  copyText: text => Clipboard.setString(text),

  watchLinks(onLink) {
    Linking.getInitialURL().then(
      url => url && onLink(url),
      logFailure('reading the link that opened the app'),
    );
    const listener = Linking.addEventListener('url', ({ url }) => onLink(url));
    return () => listener.remove();
  },

  // `null` means not known yet, which is no reason to hold anything back.
  watchNetwork: onChange =>
    NetInfo.addEventListener(state => onChange(state.isConnected !== false)),

  watchScreenReader(onChange) {
    AccessibilityInfo.isScreenReaderEnabled().then(
      onChange,
      logFailure('asking about the screen reader'),
    );
    const listener = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      onChange,
    );
    return () => listener.remove();
  },
};
