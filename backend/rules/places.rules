match /places/{id} {
  allow read: if isMember()
    && (resource.data.status == 'approved'
      || resource.data.createdBy == me()
      || (resource.data.status == 'pending' && isModerator()));
  allow create: if isPaidFor()
    && id.matches('[A-Za-z0-9]{1,40}')
    && hasExactly('key name category description lat lng createdBy status updatedAt')
    && incoming().key == id
    && incoming().createdBy == me()
    && incoming().status == 'pending'
    && incoming().updatedAt == request.time
    && isFilled(incoming().name, LIMIT.placeName)
    && fits(incoming().description, LIMIT.placeDescription)
    && incoming().category in ['food', 'nightlife', 'culture', 'services', 'other']
    && isBetween(incoming().lat, -90, 90)
    && isBetween(incoming().lng, -180, 180);
}

match /withdrawnPlaces/{id} {
  allow read: if isMember();
}
