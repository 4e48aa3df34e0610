import { limits } from '@porchlight/domain/limits';
import type { Meetup } from '@porchlight/domain/posts';
import { MEETUP_LENGTH_MS } from '../../../api/posts';
import { dayName, timeOfDay } from '../../../utils/wording';

export const meetupTime = (startsAt: number) =>
  `${dayName(startsAt)} at ${timeOfDay(startsAt)}`;

export const isUpcoming = (meetup: Meetup) =>
  !meetup.cancelled && meetup.startsAt + MEETUP_LENGTH_MS > Date.now();

export const canBePlanned = ({ startsAt }: Meetup) =>
  startsAt > Date.now() && startsAt < Date.now() + limits.meetupLeadMs;
