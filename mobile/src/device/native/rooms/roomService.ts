import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import { requestNotifications } from 'react-native-permissions';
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

type Use = keyof typeof serviceTypes;

let currentUse: Use | null = null;
let askedToNotify = false;

// Timers run behind a locked screen for as long as a task is pending.
// The first starts half a second late, when the member may have left.
const taskEnds: (() => void)[] = [];
notifee.registerForegroundService(async () => {
  if (currentUse) {
    await new Promise<void>(end => taskEnds.push(end));
  }
});
// A tap only opens the app, but the library warns unless it has a handler.
notifee.onBackgroundEvent(async () => {});

const inTurn = pLimit(1);

/** In turn, so that a stop never overtakes a start. iOS has its audio background mode instead. */
function changeService(change: () => Promise<void>) {
  if (Platform.OS === 'android') {
    inTurn(change).catch(logFailure("changing the room's background service"));
  }
}

async function showService(use: Use) {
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
}

/** The service runs either way, but Android 13 drops a notification posted before the grant. */
async function askToNotify() {
  askedToNotify = true;
  const { status } = await requestNotifications();
  if (status === 'granted' && currentUse) {
    runRoomService(currentUse);
  }
}

export function runRoomService(use: Use) {
  currentUse = use;
  changeService(async () => {
    await showService(use);
    if (currentUse && !askedToNotify) {
      askToNotify().catch(logFailure("asking to show the room's notification"));
    }
  });
}

export function stopRoomService() {
  currentUse = null;
  changeService(() => {
    taskEnds.splice(0).forEach(end => end());
    return notifee.stopForegroundService();
  });
}
