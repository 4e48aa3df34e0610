import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { PlaceCategory } from '@porchlight/domain/places';

type CategoryLook = { label: string; icon: LucideIcon; color: string };

/** The map's pins are pictures of these: after a change, run `npm run pins`. */
export const categoryLooks: Record<PlaceCategory, CategoryLook> = {
  food: { label: 'Food', icon: Utensils, color: '#FF9673' },
  nightlife: { label: 'Nightlife', icon: Martini, color: '#C3A0FF' },
  culture: { label: 'Culture', icon: Landmark, color: '#FF94C2' },
  services: { label: 'Services', icon: Wrench, color: '#78BCFF' },
  other: { label: 'Other', icon: MapPin, color: '#62DDB4' },
};
