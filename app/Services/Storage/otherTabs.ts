/** On a phone nothing else writes to the store. */
export const followOtherTabs = () => () => undefined;
