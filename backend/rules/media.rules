// A request may evaluate 1,000 expressions, and a post has up to ten photos: keep these short.

function isPicture(media) {
  return media.width + media.height <= LIMIT.mediaPixels
    && media.width > 0 && media.height > 0
    && (media.url + media.get('thumbUrl', '') + media.get('tint', '')).size() <= LIMIT.mediaUrl;
}

function isPhoto(media) {
  return media.type == 'image'
    && media.keys().hasOnly('url type width height thumbUrl tint alt'.split(' '))
    && isPicture(media)
    && (media.get('alt', '') + '').size() <= LIMIT.photoDescription * 16;
}

function isVideo(media) {
  return media.type == 'video'
    && media.keys().hasOnly('url type width height thumbUrl tint durationSec'.split(' '))
    && isPicture(media)
    && isBetween(media.durationSec, 0, LIMIT.videoSec);
}

function isClip(media, longest) {
  return media.type == 'audio'
    && media.keys().hasOnly('url type durationSec waveform'.split(' '))
    && isUrl(media.url)
    && media.waveform.matches('[0-9a-z]{0,LIMIT.waveformBars}')
    && isBetween(media.durationSec, LIMIT.voiceMinSec, longest);
}

function isUrl(url) {
  return url is string && url.size() <= LIMIT.mediaUrl;
}

match /users/{uid}/discards/{id} {
  allow read, delete: if isOwner(uid) && resource.data.heldFor == null;
}
