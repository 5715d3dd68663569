import { randomUUID } from 'node:crypto';

/** Scans `code` online as `member`, and returns the verdict. */
export const scanCode = (member, event, code, scanId = randomUUID()) =>
  member.post(`/events/${event.id}/check-ins`, { code, scanId });

export const createOfflineScan = (code, scannedAt = new Date()) => ({
  code,
  scanId: randomUUID(),
  scannedAt: scannedAt.toISOString(),
});

/** Syncs `scans` as `member`, and returns their outcomes. */
export const syncScans = async (member, event, scans) =>
  (await member.post(`/events/${event.id}/check-ins/sync`, { scans })).items;

/** Returns a new door staff invitation, with the `token` from its link. */
export async function createInvitation(organiser, event) {
  const invitation = await organiser.post(`/events/${event.id}/staff/invitations`);
  return { ...invitation, token: invitation.url.split('/').at(-1) };
}

export const acceptInvitation = (member, { token }) => member.post(`/door-invitations/${token}/accept`);

/** Makes `member` door staff of `event`, and returns their staff id. */
export async function addDoorStaff(organiser, event, member) {
  const invitation = await createInvitation(organiser, event);
  await acceptInvitation(member, invitation);
  return invitation.id;
}
