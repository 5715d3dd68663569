export function useTickets() {}
