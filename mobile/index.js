import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { connectPhoneFirebase } from './src/api/phoneFirebase';
import { Porchlight } from './src/app/Porchlight';
import { community, firebaseOptions } from './src/config/operatorSettings';
import { nativeDevice } from './src/device/native/nativeDevice';

const services = {
  firebase: connectPhoneFirebase(firebaseOptions, nativeDevice.storage),
  // A vendor's MediaStore and PushService go here: see docs/releasing.md.
  device: { ...nativeDevice, mediaStore: null, push: null },
  community,
};

AppRegistry.registerComponent(name, () => () => (
  <Porchlight services={services} />
));
