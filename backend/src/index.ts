export { correctEmail, createAccount, createProfile } from './accounts/joining';
export { deleteAccount, onAccess, sweepAccounts } from './accounts/lifecycle';
export { onComment } from './feed/comments';
export { onLike, onRsvp } from './feed/marks';
export { onPost } from './feed/posts';
export { makeInviteCodes, renewInvites, revokeInvite } from './invites/manage';
export { redeemInvite } from './invites/redeem';
export { listOwnMedia } from './media/ownMedia';
export { onBlock } from './members/blocks';
export {
  findHandle,
  onMember,
  searchMembers,
  suggestMembers,
} from './members/directory';
export { onFollow } from './members/follows';
export { listMembers } from './members/memberLists';
export { onMessage, onMessagesRead } from './messages/triggers';
export { liftSuspension, moderate, undoRemoval } from './moderation/callables';
export { onReport } from './moderation/cases';
export { onNotificationsRead } from './notifications/markRead';
export { approvePlace, correctPlace, withdrawPlace } from './places/review';
export { serverTime } from './platform/clock';
export { joinRoom, leaveRoom, roomAction, startRoom } from './rooms/callables';
export { onRoom, sweepRooms } from './rooms/upkeep';
export { onStory, onStoryView, sweepStories } from './stories/stories';
