/** A ticket as the organiser and door staff see it. `ticket` is a row of GUEST_COLUMNS. */
export const presentGuest = ({ id, name, reference, typeName, status, checkedInAt }) => ({
  id,
  name,
  reference,
  typeName,
  status,
  checkedInAt: status === 'checked_in' ? checkedInAt : undefined,
});

/** `ticket` is absent when the scan matched none of this event's tickets. */
export function presentVerdict({ result, ticket }) {
  if (!ticket) return { result };
  const { name, typeName, checkedInAt } = presentGuest(ticket);
  return { result, checkedInAt, name, typeName };
}

export const presentConflict = (ticket, scans) => ({
  ...presentGuest(ticket),
  reason: scans.some((scan) => scan.result === 'cancelled') ? 'cancelled' : 'duplicate',
  scans: scans.map(({ scanId, scannedAt, offline, scanner }) => ({
    scanId,
    scannedAt,
    offline,
    scannedBy: scanner?.handle,
  })),
});

/** A member of the door staff, by handle only, or an invitation that is still open. */
export const presentStaff = ({ id, member, joinedAt, expiresAt }) =>
  member ? { id, handle: member.handle, joinedAt } : { id, expiresAt };
