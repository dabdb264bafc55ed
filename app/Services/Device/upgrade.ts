// A phone gets new releases from its store.
export const checkForUpgrade = () => undefined;
