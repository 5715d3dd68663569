/** The member's work at doors. The scanned tickets are other members', so they are left out. */
export async function exportDoorData({ models }, memberId) {
  const doorStaff = await models.DoorStaff.findAll({
    where: { memberId },
    attributes: ['eventId', 'joinedAt'],
    order: ['joinedAt'],
    raw: true,
  });
  const scans = await models.Scan.findAll({
    where: { scannedBy: memberId },
    attributes: ['eventId', 'scannedAt', 'result', 'offline'],
    order: ['scannedAt'],
    raw: true,
  });
  return { doorStaff, scans };
}
