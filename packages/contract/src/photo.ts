export const photoLimits = { minSide: 600, maxSide: 8000, maxBytes: 20 * 1024 * 1024 };

/** How many places along a cut-out's underside are measured. */
export const FOOTING_COLUMNS = 32;
