export function useOrderResumption() {}
