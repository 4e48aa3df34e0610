import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo, Share } from 'react-native';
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
