import {
  pendingPlaces,
  placeChanges,
  placeTable,
} from '../../../mobile/src/api/places';
import { approvedPlace } from '../support/acts';
import { test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import { cafe, writes } from '../support/samples';

test('a suggested place is pending and on the globe', async ({ ada, mod }) => {
  const path = placeTable.path(await ada.suggest(cafe));
  const approval = { path, fields: { status: 'approved' }, merges: true };
  const suggest = fields => ada.phone.alter(writes.place(), fields);
  await expectRules({
    allows: each(
      {
        'north-east': { lat: 90, lng: 180 },
        'south-west': { lat: -90, lng: -180 },
      },
      suggest,
    ),
    denies: {
      ...each(
        {
          north: { lat: 90.1 },
          south: { lat: -90.1 },
          east: { lng: 180.1 },
          west: { lng: -180.1 },
          nowhere: { lat: NaN },
          category: { category: 'casino' },
          approved: { status: 'approved' },
          'in another’s name': { createdBy: mod.id },
        },
        suggest,
      ),
      'approving one’s own': () => ada.phone.send(approval),
      'a moderator’s write': () => mod.phone.send(approval),
    },
  });
});

test('a pending place shows only to its submitter and to moderators', async ({
  ada,
  ben,
  mod,
}) => {
  const pending = placeTable.path(await ada.suggest(cafe));
  const approved = placeTable.path(await approvedPlace(ada, mod));
  await expectRules({
    allows: {
      own: () => ada.phone.read(pending),
      'own list': () => ada.phone.list(pendingPlaces(ada.id)),
      queue: () => mod.phone.list(pendingPlaces()),
      'an approved place': () => ben.phone.read(approved),
      ...each(placeChanges, ben.phone.list),
    },
    denies: {
      'another’s': () => ben.phone.read(pending),
      'another’s list': () => ben.phone.list(pendingPlaces(ada.id)),
      queue: () => ben.phone.list(pendingPlaces()),
    },
  });
});
