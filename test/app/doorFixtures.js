import { createHash } from 'node:crypto';
import { DOOR_HASH_LENGTH, encodeListRow } from '@pinfolk/common/doorList';

/**
 * Returns a door list as the server sends it.
 * @param {{ code: string, reference: string, status?: string, checkedInAt?: Date }[]} tickets
 */
export function createDoorList(eventId, tickets, overrides) {
  const hashValue = (value) =>
    createHash('sha256').update(`${eventId}:${value}`).digest('hex').slice(0, DOOR_HASH_LENGTH);
  const now = new Date().toISOString();

  return {
    eventId,
    title: 'Rooftop Jazz Night',
    endAt: now,
    generatedAt: now,
    typeNames: ['Standard'],
    rows: tickets.map(({ code, reference, status = 'valid', checkedInAt }) =>
      encodeListRow({
        codeHash: hashValue(code),
        referenceHash: hashValue(reference),
        typeIndex: 0,
        status,
        checkedInAt,
      }),
    ),
    ...overrides,
  };
}
