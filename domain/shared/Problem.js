/** A failure that the user can act on. `code` names its message, and `details` fills it in. */
export class Problem extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}
