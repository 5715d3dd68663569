import { createHash } from 'node:crypto';
import { DOOR_HASH_LENGTH, LIST_STATUSES } from '@pinfolk/common/doorList';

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
    rows: tickets.map(({ code, reference, status = 'valid', checkedInAt }) => {
      const row = [hashValue(code), hashValue(reference), 0, LIST_STATUSES.indexOf(status)];
      return checkedInAt ? [...row, checkedInAt / 1000] : row;
    }),
    ...overrides,
  };
}
