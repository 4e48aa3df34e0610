match /access/{uid} {
  allow get: if isSelf(uid);
}

match /accounts/{uid} {
  allow get: if isSelf(uid);
}

match /inviteCodes/{code} {
  allow read: if isOwner(resource.data.ownerId);
}

function isMemberShown(user) {
  return maySee(user.key) && user.status == 'active';
}

match /users/{uid} {
  allow read: if isMember() && isMemberShown(resource.data);
  allow update: if isSelf(uid) && isPaidFor()
    && changesOnly('displayName bio avatarUrl')
    && isFilled(incoming().displayName, LIMIT.displayName)
    && fits(incoming().bio, LIMIT.bio)
    && (incoming().avatarUrl == null || isUrl(incoming().avatarUrl));
}

match /profileChanges/{uid} {
  allow read: if isMember();
}

match /follows/{id} {
  allow read: if isOwner(resource.data.followerId);
  allow create, update: if isPaidFor()
    && hasExactly('followerId followeeId createdAt')
    && incoming().followerId == me()
    && incoming().followeeId != me()
    && id == me() + '_' + incoming().followeeId
    && incoming().createdAt == request.time
    && isMemberShown(stored('users', incoming().followeeId));
  allow update: if isPaidFor() && ownerOf(id) == me()
    && changesOnly('askedForMoreAt')
    && incoming().askedForMoreAt == request.time;
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

match /blocks/{id} {
  allow read: if isOwner(resource.data.blockerId);
  allow create, update: if isPaidFor()
    && hasExactly('blockerId blockedId name createdAt')
    && incoming().blockerId == me()
    && incoming().blockedId != me()
    && id == me() + '_' + stored('users', incoming().blockedId).key
    && fits(incoming().name, LIMIT.displayName)
    && incoming().createdAt == request.time
    && stored('access', me()).hidden.size() < LIMIT.blocks;
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

match /notifications/{id} {
  allow read: if isOwner(resource.data.userId) && resource.data.actorActive == true;
}

function isReadMarker() {
  return hasExactly('upTo')
    && isBetween(incoming().upTo, 0, request.time.toMillis() + 1000);
}

match /users/{uid}/markers/notifications {
  allow create, update: if isSelf(uid) && isPaidFor() && isReadMarker();
}
