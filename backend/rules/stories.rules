function isStoryShown(story) {
  return isShown(story) && story.createdAt is timestamp
    && !hasPassed(story.createdAt, LIMIT.storyLifetimeMs);
}

match /stories/{id} {
  allow get: if isMember() && isStoryShown(resource.data);
  allow create: if isPaidFor() && isNewId(id, '')
    && hasExactly('key authorId media status authorActive createdAt')
    && incoming().authorId == me()
    && isPublished(incoming())
    && incoming().createdAt == request.time
    && (isPhoto(incoming().media) || isVideo(incoming().media));
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

match /storyViews/{id} {
  allow read: if isOwner(resource.data.userId);
  allow create, update: if isPaidFor()
    && hasExactly('userId storyId createdAt')
    && incoming().userId == me()
    && id == me() + '_' + incoming().storyId
    && ownerOf(incoming().storyId) != me()
    && incoming().createdAt == request.time
    && isStoryShown(stored('stories', incoming().storyId));
}

match /storyAudiences/{storyId} {
  allow get: if isOwner(ownerOf(storyId));
}

match /users/{uid}/rings/{storyId} {
  allow read: if isOwner(uid);
}
