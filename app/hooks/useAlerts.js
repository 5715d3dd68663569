export function useAlerts() {}
