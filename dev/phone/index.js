// What a debug build runs, against the emulators of `npm run dev`.
import { AppRegistry } from 'react-native';
import { name } from '../../mobile/app.json';
import { connectPhoneFirebase } from '../../mobile/src/api/phoneFirebase';
import { Porchlight } from '../../mobile/src/app/Porchlight';
import { nativeDevice } from '../../mobile/src/device/native/nativeDevice';
import { connectEmulators } from '../emulators/connectEmulators';
import {
  demoCommunity,
  demoFirebaseOptions,
  devPorts,
} from '../emulators/demoProject';
import { createFolderMediaStore } from '../media/folderMediaStore';
import { createLocalPushService } from '../push/localPushService';
import { TestLoginBar } from './TestLoginBar';

const host = process.env.PORCHLIGHT_DEV_HOST || '127.0.0.1';

const firebase = connectPhoneFirebase(
  demoFirebaseOptions,
  nativeDevice.storage,
);
connectEmulators(firebase, host, devPorts);

const services = {
  firebase,
  device: {
    ...nativeDevice,
    mediaStore: createFolderMediaStore(`http://${host}:${devPorts.web}`),
    push: createLocalPushService(firebase),
  },
  community: demoCommunity,
};

AppRegistry.registerComponent(name, () => () => (
  <>
    <Porchlight services={services} />
    <TestLoginBar auth={firebase.auth} />
  </>
));
