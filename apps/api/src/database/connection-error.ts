import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

// SQLSTATE classes 08 (connection exception) and 57P (operator intervention), and socket errors.
const CONNECTION_ERROR_CODE = /^(08|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND)/;
// pg sets no code on these, and a stopped local server leaves no socket file.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|connect ENOENT/;

export function isConnectionError(error: Error & { code?: string }): boolean {
  return (
    // TypeORM releases a transaction's query runner as soon as its connection breaks.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    CONNECTION_ERROR_CODE.test(error.code ?? '') ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
