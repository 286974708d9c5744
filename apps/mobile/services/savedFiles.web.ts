/** A browser's downloads are the teacher's own; the app keeps no copy. */
export async function discardSavedFiles(): Promise<void> {}
