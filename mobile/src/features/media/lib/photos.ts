import type { MediaRef } from '@porchlight/domain/media';

export const aspectOf = ({ width, height }: MediaRef) =>
  width && height ? width / height : 1;

/** What a screen reader says of one photo among several. */
export function photoLabel({ alt }: MediaRef, index: number, count: number) {
  const name = count > 1 ? `Photo ${index + 1} of ${count}` : 'Photo';
  return alt ? `${name}: ${alt}` : name;
}
