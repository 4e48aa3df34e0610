function me() {
  return request.auth.uid;
}

function stored(collection, id) {
  return get(/databases/$(database)/documents/$(collection)/$(id)).data;
}

function incoming() {
  return request.resource.data;
}

function isSelf(uid) {
  return request.auth != null && uid == me();
}

// A token outlives a suspension by up to an hour, so `access` decides.
function isMember() {
  return request.auth != null
    && request.auth.token.email_verified == true
    && stored('access', me()).status == 'active';
}

function isOwner(uid) {
  return isSelf(uid) && isMember();
}

function isModerator() {
  return isMember() && stored('access', me()).role == 'moderator';
}

function ownerOf(id) {
  return id.split('_')[0];
}

// Without `is string`, a query by != or by range would pass this check.
function maySee(uid) {
  return uid is string && !(uid in stored('access', me()).hidden);
}

// No defaults here: with one, a query that does not filter on the field would pass.
function isPublished(item) {
  return item.status == 'visible' && item.authorActive == true;
}

function isShown(item) {
  return item.key is string && maySee(ownerOf(item.key)) && isPublished(item);
}

function hasExactly(fields) {
  return incoming().keys().toSet() == fields.split(' ').toSet();
}

function changesOnly(fields) {
  return incoming().diff(resource.data).affectedKeys().hasOnly(fields.split(' '));
}

function isNewId(id, suffix) {
  return id == me() + '_' + id.split('_')[1] + suffix
    && id.matches('[A-Za-z0-9]{1,40}(_[A-Za-z0-9]{1,40}){1,3}')
    && incoming().key == id;
}

// Rules count UTF-16 units. This admits `limit` long emoji and refuses one plain letter more.
function fits(text, limit) {
  return text.size() <= limit * 16 && text.replace('[^[:ascii:]]', '').size() <= limit;
}

function isFilled(text, limit) {
  return fits(text, limit) && text.trim() != '';
}

function isBetween(value, least, most) {
  return value >= least && value <= most;
}

function hasPassed(since, milliseconds) {
  return request.time >= since + duration.value(milliseconds, 'ms');
}
