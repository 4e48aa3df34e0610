import { createRoot } from 'react-dom/client';
import { Porchlight } from '../../mobile/src/app/Porchlight';
import type { Services } from '../../mobile/src/app/services';
import { demoCommunity } from '../emulators/demoProject';
import { createFolderMediaStore } from '../media/folderMediaStore';
import { createLocalPushService } from '../push/localPushService';
import { browserBasics } from './basics/browserBasics';
import { firebase } from './browserFirebase';
import { browserPermissions } from './browserPermissions';
import { browserMap } from './map/browserMap';
import { browserMedia } from './pictures/browserMedia';
import { browserRooms } from './rooms/browserRooms';
import { browserVoice } from './voice/browserVoice';

const services: Services = {
  firebase,
  community: demoCommunity,
  device: {
    ...browserBasics,
    ...browserMap,
    ...browserMedia,
    ...browserPermissions,
    ...browserRooms,
    ...browserVoice,
    mediaStore: createFolderMediaStore(window.location.origin),
    push: createLocalPushService(firebase),
  },
};

createRoot(document.getElementById('app') ?? document.body).render(
  <Porchlight services={services} />,
);
