/** The direct link to the paired watch. */
export type WatchLink = object;
