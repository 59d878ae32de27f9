import type {Clock} from '../services/system';

export function getIsoTime(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
