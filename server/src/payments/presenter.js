/** Returns the organiser's view of who is paid. Neither key is ever included. */
export const presentPayee = ({ payee }) => ({ payee });
