import type { ImageRequireSource } from 'react-native';
import type { PinName } from '../../map';

// Metro finds a picture only by a path that is written out.
export const pinImages: Record<PinName, ImageRequireSource> = {
  food: require('../../../../assets/pins/food.png'),
  'food-meetup': require('../../../../assets/pins/food-meetup.png'),
  'food-pending': require('../../../../assets/pins/food-pending.png'),
  nightlife: require('../../../../assets/pins/nightlife.png'),
  'nightlife-meetup': require('../../../../assets/pins/nightlife-meetup.png'),
  'nightlife-pending': require('../../../../assets/pins/nightlife-pending.png'),
  culture: require('../../../../assets/pins/culture.png'),
  'culture-meetup': require('../../../../assets/pins/culture-meetup.png'),
  'culture-pending': require('../../../../assets/pins/culture-pending.png'),
  services: require('../../../../assets/pins/services.png'),
  'services-meetup': require('../../../../assets/pins/services-meetup.png'),
  'services-pending': require('../../../../assets/pins/services-pending.png'),
  other: require('../../../../assets/pins/other.png'),
  'other-meetup': require('../../../../assets/pins/other-meetup.png'),
  'other-pending': require('../../../../assets/pins/other-pending.png'),
  'cluster-2': require('../../../../assets/pins/cluster-2.png'),
  'cluster-3': require('../../../../assets/pins/cluster-3.png'),
  'cluster-4': require('../../../../assets/pins/cluster-4.png'),
  'cluster-5': require('../../../../assets/pins/cluster-5.png'),
  'cluster-6': require('../../../../assets/pins/cluster-6.png'),
  'cluster-7': require('../../../../assets/pins/cluster-7.png'),
  'cluster-8': require('../../../../assets/pins/cluster-8.png'),
  'cluster-9': require('../../../../assets/pins/cluster-9.png'),
  'cluster-10': require('../../../../assets/pins/cluster-10.png'),
  'cluster-20': require('../../../../assets/pins/cluster-20.png'),
  'cluster-50': require('../../../../assets/pins/cluster-50.png'),
  'cluster-100': require('../../../../assets/pins/cluster-100.png'),
  'cluster-500': require('../../../../assets/pins/cluster-500.png'),
};
