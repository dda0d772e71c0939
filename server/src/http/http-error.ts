export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    /** The query parameter, body field or header that was rejected. */
    readonly parameter?: string,
  ) {
    super(parameter === undefined ? message : `${parameter}: ${message}`);
  }
}
