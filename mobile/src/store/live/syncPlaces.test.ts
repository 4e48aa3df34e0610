import { createServer, openPhone } from '../test/phone';
import { syncPlaces } from './syncPlaces';

const place = (id, updatedAt) => ({
  id,
  name: 'Café',
  category: 'food',
  description: '',
  lat: 0,
  lng: 0,
  createdBy: null,
  status: 'approved',
  updatedAt,
});

test('a place with a malformed time spoils neither the map nor its cursor', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const server = createServer();
  const phone = await openPhone();
  const latestListener = () => [...server.listeners].at(-1);

  const stop = syncPlaces(phone, 'approved');
  latestListener().onDocuments([place('good', 5), place('bad', 'yesterday')]);
  stop();
  syncPlaces(phone, 'approved');
  warn.mockRestore();

  expect(latestListener().target.after).toEqual({ id: 'good', order: 5 });
  expect(
    Object.values(phone.state().places).flatMap(({ byId }) =>
      Object.keys(byId),
    ),
  ).toEqual(['good']);
});
