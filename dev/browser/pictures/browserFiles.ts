import { createStore, del, get, set } from 'idb-keyval';
import type { MediaFiles, Patch } from '../../../mobile/src/device/media';

const kept = createStore('unsent-media', 'files');
const addresses = new Map<string, string>();

export const blobAt = async (uri: string) => (await fetch(uri)).blob();

function patched(original: Blob, patches: Patch[]): Blob {
  const parts: BlobPart[] = [];
  const inOrder = patches.toSorted((a, b) => a.position - b.position);
  let reached = 0;
  for (const { position, bytes } of inOrder) {
    parts.push(original.slice(reached, position), bytes.slice());
    reached = position + bytes.length;
  }
  return new Blob([...parts, original.slice(reached)], { type: original.type });
}

export const browserFiles: MediaFiles = {
  size: async uri => (await blobAt(uri)).size,

  async read(uri, position, length) {
    const range = (await blobAt(uri)).slice(position, position + length);
    return new Uint8Array(await range.arrayBuffer());
  },

  keepCopy: async (name, uri, patches) =>
    set(name, patched(await blobAt(uri), patches), kept),

  keepBytes: (name, bytes) => set(name, new Blob([bytes.slice()]), kept),

  async locate(name) {
    const blob = await get<Blob>(name, kept);
    if (!blob) {
      return null;
    }
    const address = addresses.get(name) ?? URL.createObjectURL(blob);
    addresses.set(name, address);
    return address;
  },

  async removeKept(name) {
    await del(name, kept);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },

  removeTemporary: async uri => URL.revokeObjectURL(uri),
};
