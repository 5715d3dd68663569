export function usePublishPresence() {}
