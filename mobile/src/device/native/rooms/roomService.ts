import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import { logFailure } from '../../../utils/errors';

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: PLAYBACK,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
} = AndroidForegroundServiceType;

// Android throws on the microphone type until the permission is granted.
const serviceTypes = {
  listening: [PLAYBACK],
  speaking: [PLAYBACK, MICROPHONE],
};

// Timers run behind a locked screen for as long as this task is pending.
let finishTask: (() => void) | undefined;
notifee.registerForegroundService(
  () =>
    new Promise(resolve => {
      finishTask = resolve;
    }),
);
// A tap only opens the app, but the library warns unless it has a handler.
notifee.onBackgroundEvent(async () => {});

const inTurn = pLimit(1);

/** In turn, so that a stop never overtakes a start. iOS has its audio background mode instead. */
function changeService(change: () => Promise<void>) {
  if (Platform.OS === 'android') {
    inTurn(change).catch(logFailure("changing the room's background service"));
  }
}

export const runRoomService = (use: keyof typeof serviceTypes) =>
  changeService(async () => {
    const channelId = await notifee.createChannel({
      id: 'rooms',
      name: 'Live rooms',
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: 'room',
      title: 'You are in a live room',
      body: 'Tap to go back to Porchlight.',
      android: {
        channelId,
        smallIcon: 'ic_notification',
        asForegroundService: true,
        foregroundServiceTypes: serviceTypes[use],
        pressAction: { id: 'default' },
      },
    });
  });

export const stopRoomService = () =>
  changeService(() => {
    finishTask?.();
    return notifee.stopForegroundService();
  });
