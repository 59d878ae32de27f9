/** Runs `task` after every task enqueued before it has settled. */
export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): Enqueue {
  let tail = Promise.resolve();
  const discardOutcome = () => undefined;

  return task => {
    const result = tail.then(task);
    // `tail` must not retain the result: that of a load holds the key and the secrets.
    tail = result.then(discardOutcome, discardOutcome);
    return result;
  };
}
