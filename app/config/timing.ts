/** All in milliseconds. */
export const TIMING = {
  /** Edits within this time share one write. */
  save: 200,
  /** For the Library’s index, which can be rebuilt. */
  lazySave: 1_500,
  request: 15_000,
  handshake: 8_000,
  firstRetry: 500,
  longestRetry: 8_000,
  /** How long a push waits for its update before the map is fetched. */
  updateAfterPush: 2_000,
  /** The server counts unknown codes over this time. */
  missWindow: 60_000,
  unknownCodeRetry: 10 * 60_000,
};

export type Timing = typeof TIMING;
