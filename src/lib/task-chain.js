/** Returns `runInOrder(task)`, which starts each async task after the previous one has settled. */
export function createTaskChain() {
  let lastResult = Promise.resolve();
  return function runInOrder(task) {
    lastResult = lastResult.then(
      () => task(),
      () => task(),
    );
    return lastResult;
  };
}
