/** A bare name, which cannot lead out of its folder. */
export const isFileName = (name: string) =>
  /^[\w-]{1,100}\.[a-z0-9]{3,4}$/.test(name);

/** The file name that is all the rest of the url, or null. */
export function fileNameAfter(prefix: string, url: string): string | null {
  const name = url.slice(prefix.length);
  return url.startsWith(prefix) && isFileName(name) ? name : null;
}

export const extensionOf = (name: string) =>
  name.slice(name.lastIndexOf('.') + 1);
