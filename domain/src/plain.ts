type Stamp = { seconds: number; nanoseconds: number };

const isStamp = (value: unknown): value is Stamp =>
  typeof value === 'object' && value !== null && 'nanoseconds' in value;

/** A document as JSON. Times become milliseconds, with a fraction so that they can serve as cursors. */
export function plainDocument(id: string, fields: object) {
  const plain: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) {
    plain[name] = isStamp(value)
      ? value.seconds * 1000 + value.nanoseconds / 1e6
      : value;
  }
  return Object.assign(plain, { id });
}

export type PlainDocument = ReturnType<typeof plainDocument>;
