import type {Clock} from '../services/system';
import {setState, type State} from './state';

export type Ticker = {
  /** Reads the clock into the state now and at the start of every following second. */
  start: () => void;
  stop: () => void;
};

export function createTicker(state: State, clock: Clock): Ticker {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function stop(): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
    }
  }

  function start(): void {
    stop();
    const timeMs = clock.getTimeMs();
    setState(state, {unixSeconds: Math.floor(timeMs / 1000)});
    timer = setTimeout(start, 1000 - (timeMs % 1000));
  }

  return {start, stop};
}
