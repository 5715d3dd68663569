/** A call that failed, with a message fit to show. `status` is 0 when the server was never reached. */
export class ApiError extends Error {
  constructor(status, { code, message, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const unreachable = () =>
  new ApiError(0, { code: 'unreachable', message: 'We cannot reach Pinfolk. Check your connection and try again.' });

/** What to tell a member about any error. Only the server's words are written for them. */
export const reasonFor = (error) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
