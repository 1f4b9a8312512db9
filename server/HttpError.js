/** A request that is turned down on purpose. It is answered with `{error: code}`. */
export class HttpError extends Error {
  constructor(status, code, options) {
    super(code, options);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
  }
}
