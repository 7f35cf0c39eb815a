/** SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown or timeout), and socket errors. */
const UNAVAILABLE_CODE = /^(08|53|57)\w{3}$|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOENT)$/;
/** `pg` gives these no code. */
const UNAVAILABLE_MESSAGE =
  /^(timeout exceeded|Query read timeout|Connection terminated|Client has encountered)/;

export function isUnavailable(error: unknown): boolean {
  const { code = "", message = "" } = error as { code?: string; message?: string };
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}
