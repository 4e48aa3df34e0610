match /reports/{id} {
  function receivedMessage(messageId) {
    let conversationId = conversationWith(ownerOf(messageId));
    return isOpenToMe(conversationId)
      && get(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId)).data.status == 'visible';
  }

  function canSee(type, targetId) {
    return type == 'post' ? isShown(stored('posts', targetId))
      : type == 'comment' ? isCommentShown(stored('comments', targetId))
      : type == 'story' ? isStoryShown(stored('stories', targetId))
      : type == 'room' ? isShown(stored('rooms', targetId))
      : type == 'user' ? isMemberShown(stored('users', targetId))
      : type == 'message' && receivedMessage(targetId);
  }

  allow get: if mayJudge(resource.data.targetId);
  allow create: if isPaidFor()
    && hasExactly('reporterId targetType targetId reason note state createdAt')
    && id == [me(), incoming().targetId, incoming().targetType].join('_')
    && incoming().reporterId == me()
    && ownerOf(incoming().targetId) != me()
    && incoming().reason in ['spam', 'harassment', 'nudity', 'violence', 'other']
    && fits(incoming().note, LIMIT.reportNote)
    && incoming().state == 'open'
    && incoming().createdAt == request.time
    && canSee(incoming().targetType, incoming().targetId);
}

// A moderator does not learn who reported them.
function mayJudge(id) {
  return isModerator() && id is string && ownerOf(id) != me();
}

match /cases/{id} {
  allow read: if mayJudge(resource.data.key);
}

match /queue/{caseId} {
  allow read: if isModerator();
}

match /moderationLog/{id} {
  allow read: if isModerator();
}

match /suspensions/{uid} {
  allow read: if isModerator();
}
