// A browser runs nothing once the page is closed.
export const startBackgroundCollection = (): Promise<void> => Promise.resolve();

export const stopBackgroundCollection = (): Promise<void> => Promise.resolve();
