// What the store builds run: the operator's project, with the two local services.
import { AppRegistry } from 'react-native';
import { name } from '../../mobile/app.json';
import { connectPhoneFirebase } from '../../mobile/src/api/phoneFirebase';
import { Porchlight } from '../../mobile/src/app/Porchlight';
import {
  community,
  firebaseOptions,
} from '../../mobile/src/config/operatorSettings';
import { nativeDevice } from '../../mobile/src/device/native/nativeDevice';
import { createLocalMediaStore } from '../media/localMediaStore';
import { createLocalPushService } from '../push/localPushService';

const firebase = connectPhoneFirebase(firebaseOptions, nativeDevice.storage);

const services = {
  firebase,
  device: {
    ...nativeDevice,
    mediaStore: createLocalMediaStore(),
    push: createLocalPushService(firebase),
  },
  community,
};

AppRegistry.registerComponent(name, () => () => (
  <Porchlight services={services} />
));
