export function useScanSync() {}
