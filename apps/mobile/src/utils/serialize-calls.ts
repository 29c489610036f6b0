/** Wraps `operation` so that each call starts after the previous call has settled. */
export function serializeCalls<Args extends unknown[]>(
  operation: (...args: Args) => Promise<void>,
) {
  let previousCall = Promise.resolve();
  return (...args: Args): Promise<void> => {
    const startCall = () => operation(...args);
    previousCall = previousCall.then(startCall, startCall);
    return previousCall;
  };
}
