let pause: {promise: Promise<void>; resume: () => void} | null = null;

/** Holds key derivation and image decoding, so that their progress screens can be seen. */
export function setSlowWorkRunning(isRunning: boolean): void {
  pause?.resume();
  pause = null;
  if (!isRunning) {
    let resume: () => void = () => undefined;
    const promise = new Promise<void>(resolve => (resume = resolve));
    pause = {promise, resume};
  }
}

export async function waitWhilePaused(): Promise<void> {
  await pause?.promise;
}
