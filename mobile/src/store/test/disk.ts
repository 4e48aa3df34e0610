/** A phone's storage, with room for `capacity` UTF-16 units. */
export function createDisk(stored = {}) {
  const disk = {
    rows: new Map(Object.entries(stored)),
    capacity: Infinity,
    used: () => [...disk.rows.values()].join('').length,
    getItem: async key => disk.rows.get(key) ?? null,
    async setItem(key, value) {
      const freed = disk.rows.get(key)?.length ?? 0;
      if (disk.used() - freed + value.length > disk.capacity) {
        throw new Error('database or disk is full');
      }
      disk.rows.set(key, value);
    },
    async removeItem(key) {
      disk.rows.delete(key);
    },
  };
  return disk;
}
