import { callable } from './callable';

export const serverTime = callable(
  'serverTime',
  { for: 'member' },
  async () => ({
    now: Date.now(),
  }),
);
