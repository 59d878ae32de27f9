import type {Preview} from '../preview';

/** 22 s remain of a 30 s period. */
export const SCENARIO_TIME_MS = Date.UTC(2027, 0, 11, 9, 41, 8);

/** Saves a screenshot of the phone as `name`, once `expectedText` is on its screen. */
export type Capture = (name: string, expectedText: string) => Promise<void>;

/** Visits and captures a group of screens, starting from a fresh install. */
export type Scenario = (preview: Preview, captureScreen: Capture) => Promise<void>;
