// Apart from the schemas, which the app's first screen then need not build.

export const MAX_PAGE_SIZE = 100;

/** Counting stops here, so that a crowded specialty costs no more than another. */
export const COUNT_CEILING = 100;
