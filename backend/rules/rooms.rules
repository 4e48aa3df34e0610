match /liveRooms/{roomId} {
  allow read: if isMember();
}

match /rooms/{roomId} {
  function isSeated() {
    return isMember() && me() in stored('rooms', roomId).seats;
  }

  // Each member has one document for each purpose, so a gap between writes stops a flood.
  function keepsGap(milliseconds) {
    return incoming().at == request.time
      && (resource == null || hasPassed(resource.data.at, milliseconds));
  }

  allow read: if isMember() && isShown(resource.data);
  // A room under review goes on for those who are already in it.
  allow get: if isMember() && maySee(resource.data.hostId) && me() in resource.data.seats;

  match /heartbeats/{uid} {
    allow create, update: if isSelf(uid) && isSeated()
      && hasExactly('at')
      && keepsGap(LIMIT.heartbeatMs / 4);
  }

  match /reactions/{uid} {
    allow read: if isSeated();
    allow create, update: if isSelf(uid) && isSeated()
      && hasExactly('reaction at')
      && incoming().reaction in ['applause', 'love', 'laugh', 'fire', 'idea']
      && keepsGap(LIMIT.reactionGapMs);
  }

  match /signals/{id} {
    function linksSeats(signal, room) {
      return signal.from == me()
        && signal.to != me()
        && room.speakerIds.hasAny([me(), signal.to])
        && id == me() + '_' + signal.to
        && maySee(signal.to)
        && signal.fromSeat == room.seats[me()]
        && signal.toSeat == room.seats[signal.to];
    }

    allow read: if isSelf(resource.data.to) && isSeated();
    allow create, update: if isSeated()
      && hasExactly('from to fromSeat toSeat epoch kind sdp at')
      && linksSeats(incoming(), stored('rooms', roomId))
      && incoming().epoch is int
      && incoming().kind in ['offer', 'answer', 'retry']
      && incoming().sdp is string
      && incoming().sdp.size() <= LIMIT.signalLength
      && keepsGap(LIMIT.signalGapMs);
  }
}
