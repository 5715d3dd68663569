export const createLocalPushChannel = undefined;
