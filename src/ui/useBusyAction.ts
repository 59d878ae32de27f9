import {useRef, useState} from 'react';

/** Returns whether `action` is running, and a function that starts it unless it is. */
export function useBusyAction(action: () => unknown): [boolean, () => Promise<void>] {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return [isBusy, runAction];
}
