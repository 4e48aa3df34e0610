match /posts/{id} {
  function arePhotos(media, count) {
    return isPhoto(media[0])
      && (count < 2 || isPhoto(media[1])) && (count < 3 || isPhoto(media[2]))
      && (count < 4 || isPhoto(media[3])) && (count < 5 || isPhoto(media[4]))
      && (count < 6 || isPhoto(media[5])) && (count < 7 || isPhoto(media[6]))
      && (count < 8 || isPhoto(media[7])) && (count < 9 || isPhoto(media[8]))
      && (count < 10 || isPhoto(media[9])) && count <= LIMIT.photosPerPost;
  }

  function suitsKind(kind, media) {
    return kind == 'photo' ? arePhotos(media, media.size())
      : kind == 'video' ? media.size() == 1 && isVideo(media[0])
      : kind == 'voice_take' ? media.size() == 1 && isClip(media[0], LIMIT.voiceTakeSec)
      : kind == 'voice_bulletin' ? media.size() == 1 && isClip(media[0], LIMIT.voiceBulletinSec)
      : kind in ['text', 'discussion', 'meetup'] && media == [];
  }

  function isWorded(post) {
    return (post.kind == 'text' ? isFilled(post.text, LIMIT.postText) : fits(post.text, LIMIT.postText))
      && (post.kind in ['discussion', 'voice_bulletin', 'meetup']
        ? isFilled(post.title, LIMIT.postTitle)
        : post.title == '');
  }

  // An hour's grace lets a meetup that waited in the outbox still go out.
  function isPlanned(meetup) {
    return meetup.size() == 3
      && meetup.cancelled == false
      && isBetween(meetup.startsAt - request.time.toMillis(), -3600000, LIMIT.meetupLeadMs)
      && stored('places', meetup.placeId).status == 'approved';
  }

  function movesOrCancels(before, after) {
    return before.cancelled == false
      && (after == {'placeId': before.placeId, 'startsAt': before.startsAt, 'cancelled': true}
        || isPlanned(after));
  }

  function isFresh(post) {
    return post.authorId == me()
      && isPublished(post)
      && [post.likeCount, post.commentCount, post.goingCount] == [0, 0, 0]
      && post.createdAt == request.time
      && post.editedAt == null
      && isWorded(post)
      && suitsKind(post.kind, post.media)
      && post.durationSec == (post.media == [] ? null : post.media[0].get('durationSec', null))
      && (post.kind == 'meetup' ? isPlanned(post.meetup) : post.meetup == null);
  }

  allow read: if isMember()
    && (isShown(resource.data) || (maySee(resource.data.authorId) && isPublished(resource.data)));
  allow create: if isPaidFor() && isNewId(id, '')
    && hasExactly('key authorId kind title text media durationSec meetup likeCount commentCount goingCount status authorActive createdAt editedAt')
    && isFresh(incoming());
  allow update: if isPaidFor() && ownerOf(id) == me()
    && isPublished(resource.data)
    && changesOnly('title text meetup editedAt')
    && incoming().editedAt == request.time
    && isWorded(incoming())
    && (incoming().meetup == resource.data.meetup
      || movesOrCancels(resource.data.meetup, incoming().meetup));
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

// A comment's id ends with its post's.
function isCommentShown(comment) {
  return isShown(comment)
    && isShown(stored('posts', comment.key.split('_')[2:4].join('_')));
}

match /comments/{id} {
  function mayAnswer(parent) {
    return isShown(parent) && parent.postId == incoming().postId && parent.parentId == null;
  }

  allow read: if isMember() && isCommentShown(resource.data);
  allow create: if isPaidFor() && isNewId(id, '_' + incoming().postId)
    && hasExactly('key postId authorId parentId text status authorActive createdAt editedAt')
    && id.split('_').size() == 4
    && incoming().authorId == me()
    && incoming().createdAt == request.time
    && incoming().editedAt == null
    && isFilled(incoming().text, LIMIT.comment)
    && isCommentShown(incoming())
    && (incoming().parentId == null || mayAnswer(stored('comments', incoming().parentId)));
  allow update: if isPaidFor() && ownerOf(id) == me()
    && isCommentShown(resource.data)
    && changesOnly('text editedAt')
    && incoming().editedAt == request.time
    && isFilled(incoming().text, LIMIT.comment);
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

function marksShownPost(id) {
  return hasExactly('userId postId createdAt')
    && incoming().userId == me()
    && id == me() + '_' + incoming().postId
    && incoming().createdAt == request.time
    && isShown(stored('posts', incoming().postId));
}

match /likes/{id} {
  allow read: if isOwner(resource.data.userId);
  allow create, update: if isPaidFor() && marksShownPost(id);
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

match /rsvps/{id} {
  allow read: if isOwner(resource.data.userId);
  allow create, update: if isPaidFor() && marksShownPost(id)
    && stored('posts', incoming().postId).meetup.cancelled == false;
  allow delete: if isPaidFor() && ownerOf(id) == me();
}

// Stubs hold only ids and times. What they point to is read under its own rule.

match /users/{uid}/timeline/{postId} {
  allow read: if isOwner(uid);
}

match /users/{uid}/bookmarks/{authorId} {
  allow read: if isOwner(uid);
}

match /posts/{postId}/thread/{commentId} {
  allow read: if isMember() && isShown(stored('posts', postId));
}

match /grid/{postId} {
  allow read: if isMember();
}

match /meetups/{postId} {
  allow read: if isMember();
}
