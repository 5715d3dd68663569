export function useChatUpdates() {}
