function conversationWith(peer) {
  return me() < peer ? me() + '_' + peer : peer + '_' + me();
}

function peerIn(conversationId) {
  return conversationId.split('_').removeAll([me()])[0];
}

function isOpenToMe(conversationId) {
  let peer = peerIn(conversationId);
  return conversationId == conversationWith(peer)
    && isMember()
    && maySee(peer)
    && stored('access', peer).status == 'active';
}

match /conversations/{conversationId} {
  allow get: if isOpenToMe(conversationId);

  match /messages/{id} {
    function isFresh(message) {
      return message.senderId == me()
        && message.status == 'visible'
        && message.sentAt == request.time
        && message.readAt == null
        && fits(message.text, LIMIT.message)
        && (message.media == null || isPhoto(message.media))
        && (message.sharedPostId == null || message.sharedPostId.matches('[A-Za-z0-9]{1,70}_[A-Za-z0-9]{1,70}'))
        && (message.text.trim() != '' || message.media != null || message.sharedPostId != null);
    }

    allow read: if isOpenToMe(conversationId) && resource.data.status == 'visible';
    allow create: if isPaidFor() && isOpenToMe(conversationId)
      && isNewId(id, '_' + peerIn(conversationId))
      && hasExactly('key senderId text media sharedPostId status sentAt readAt')
      && isFresh(incoming());
    allow delete: if isPaidFor() && ownerOf(id) == me();
  }

  match /markers/{uid} {
    allow create, update: if isSelf(uid) && isPaidFor()
      && isOpenToMe(conversationId) && isReadMarker();
  }
}

match /users/{uid}/inbox/{peerId} {
  allow read: if isOwner(uid);
}
