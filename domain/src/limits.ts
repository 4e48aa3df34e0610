export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MEGABYTE = 1024 * 1024;

/** Text limits count characters as people see them. The rules are built from this table too. */
export const limits = {
  minimumAge: 16,
  email: 254,
  passwordMin: 8,
  passwordMax: 128,
  handleMin: 3,
  handleMax: 20,
  displayName: 50,
  bio: 160,
  searchQuery: 50,

  codeLength: 8,
  codesPerMember: 3,
  codeLifetimeMs: 14 * DAY,
  codeBatch: 50,
  wrongCodesPerHour: 10,

  postText: 2000,
  postTitle: 100,
  comment: 500,
  message: 2000,
  mentionsNotified: 10,
  // More than two pages of the feed, since the app looks for a bookmark only from the second.
  postsPerBackfill: 50,

  photosPerPost: 10,
  photoDescription: 300,
  mediaUrl: 1000,
  mediaPixels: 20000,
  imageBytes: 15 * MEGABYTE,
  videoBytes: 100 * MEGABYTE,
  audioBytes: 15 * MEGABYTE,
  videoSec: 60,
  voiceMinSec: 2,
  voiceTakeSec: 90,
  voiceBulletinSec: 300,
  waveformBars: 64,
  storyLifetimeMs: DAY,

  roomTitle: 60,
  roomSpeakers: 10,
  roomActionsPerMinute: 60,
  roomSilenceMs: 5 * MINUTE,
  heartbeatMs: 20 * SECOND,
  presenceMs: 65 * SECOND,
  reactionGapMs: 500,
  signalGapMs: SECOND,
  signalLength: 12000,

  placeName: 60,
  placeDescription: 280,
  placesHeld: 10000,
  meetupLeadMs: 366 * DAY,

  reportNote: 500,
  reportsToHide: 3,
  moderatorReason: 200,
  blocks: 1000,

  writeBudget: 600,
  writeBudgetWindowMs: 10 * MINUTE,
} as const;
