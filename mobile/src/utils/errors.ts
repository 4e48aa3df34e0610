/** An error whose message is written for the member. */
export class Problem extends Error {
  constructor(
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

export const logFailure = (doing: string) => (cause: unknown) =>
  console.warn(`Failed while ${doing}:`, cause);

export function explain(error: unknown): string {
  if (error instanceof Problem) {
    return error.message;
  }
  console.error(error);
  return 'Something went wrong. Please try again.';
}
