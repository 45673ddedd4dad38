/** Makes the next call of the async `spy` await `action` first, which places `action` in the middle of a running operation. */
export function runBeforeNextCall(spy, action) {
  spy.mockImplementationOnce(async (...args) => {
    await action();
    return spy(...args);
  });
}
