/** A request that the server refused, or that got no usable response. */
export class ApiError extends Error {
  /**
   * @param {object} fields
   * @param {string} fields.code The server's code, `timeout`, `network_error` or `server_error`.
   * @param {string} fields.message Technical English. Players see `getErrorMessage(error)`.
   * @param {number | null} [fields.status] The HTTP status, or null when no response arrived.
   * @param {Record<string, any>} [fields.details]
   * @param {unknown} [fields.cause]
   */
  constructor({ code, message, status = null, details, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details ?? {};
  }
}
