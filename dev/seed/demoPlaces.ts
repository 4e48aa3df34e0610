import type { PlaceCategory } from '@porchlight/domain/places';
import type { DemoMembers } from './demoMembers';

// Invented places on a real map.
const places: [string, PlaceCategory, number, number, string][] = [
  [
    'The Old Library',
    'culture',
    51.5202,
    -0.1052,
    'Reading room, tool library and the warmest radiators in town.',
  ],
  [
    'Corner Bakery',
    'food',
    51.5246,
    -0.0868,
    'Sourdough from seven. Cardamom buns until they run out.',
  ],
  [
    'Night Market',
    'nightlife',
    51.5052,
    -0.0908,
    'Forty stalls under the arches, every Friday.',
  ],
  [
    'Lantern Noodles',
    'food',
    51.5046,
    -0.0921,
    'Hand-pulled, and worth the queue.',
  ],
  [
    'The Last Ferry',
    'nightlife',
    51.5066,
    -0.0889,
    'Quiz on Tuesdays, fiddles on Sundays.',
  ],
  [
    'Tom’s Bike Shed',
    'services',
    51.5148,
    -0.0762,
    'Free puncture lessons on Saturday mornings.',
  ],
  [
    'Riverside Picturehouse',
    'culture',
    51.5063,
    -0.1158,
    'One screen, ninety seats.',
  ],
  ['Late Pharmacy', 'services', 51.5165, -0.1236, 'Open until midnight.'],
  ['Canal Allotments', 'other', 51.5328, -0.0981, 'Seed swap by the gate.'],
  ['The Lido', 'other', 51.4962, -0.1043, 'Unheated, and proud of it.'],
];

/** Resolves with the first place's id. */
export async function addDemoPlaces({ mina, tom, garden }: DemoMembers) {
  const ids: string[] = [];
  for (const [name, category, lat, lng, description] of places) {
    const placeId = await garden.suggest({
      name,
      category,
      lat,
      lng,
      description,
    });
    await mina.call('approvePlace', { placeId });
    ids.push(placeId);
  }
  await tom.suggest({
    name: 'Drinking fountain',
    category: 'services',
    lat: 51.5125,
    lng: -0.1005,
    description: 'Working again, with a bowl for dogs.',
  });
  return ids[0] ?? '';
}
