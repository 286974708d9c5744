/** On a phone every screen is in the bundle already. */
export const fetchRemainingScreens = (): Promise<void> => Promise.resolve();
