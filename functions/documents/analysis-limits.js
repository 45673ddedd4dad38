/** Allows for the longest accepted scan. Task queue functions permit at most 1800. */
export const ANALYSIS_TIMEOUT_SECONDS = 900;

/** How long a document may wait for a worker before it counts as failed. */
export const QUEUE_TIMEOUT_MS = 10 * 60_000;

/** How long a worker may report no progress before its document counts as failed. */
export const HEARTBEAT_TIMEOUT_MS = 3 * 60_000;
