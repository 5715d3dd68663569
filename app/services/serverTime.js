let offsetMs = 0;

/** Takes the time that the server stamps on each answer, in epoch milliseconds. */
export function setServerTime(stamp) {
  if (stamp) offsetMs = Number(stamp) - Date.now();
}

/** Now, by the server's clock. The phone's own can be days out. */
export const serverNow = () => new Date(Date.now() + offsetMs);
