import { id } from '@pinfolk/common/schemas/fields';
import { Op } from 'sequelize';
import { z } from 'zod';
import { cutPage, PAGE_SIZE, readCursor } from './paging.js';

/** The `[timestamp, id]` inside the cursor of a list sorted by time. PostgreSQL rejects year 0, hence the minimum. */
export const timeCursorSchema = z.tuple([z.iso.datetime().pipe(z.coerce.date().min(new Date(0))), id]);

/**
 * Returns one page of a model's rows in descending order of `createdAt`.
 * @param {{ where: object, cursor?: string }} options
 */
export async function findNewestFirstPage(Model, { where, cursor }) {
  const [createdAt, lastId] = readCursor(cursor, timeCursorSchema) ?? [];
  const afterCursor = { [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { createdAt, id: { [Op.lt]: lastId } }] };
  const rows = await Model.findAll({
    where: createdAt ? { [Op.and]: [where, afterCursor] } : where,
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_SIZE + 1,
  });
  return cutPage(rows, (row) => [row.createdAt, row.id]);
}
