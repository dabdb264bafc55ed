// A phone has all of its code in one bundle.
export const loadSharedCode = async () => undefined;
