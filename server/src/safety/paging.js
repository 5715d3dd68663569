import { Op } from 'sequelize';
import { z } from 'zod';
import { cutPage, PAGE_SIZE, readCursor } from '../db/paging.js';

/**
 * Returns one page of a model that has a `seq` column, as `{ rows, next }`.
 * @param {{ cursor?: string, direction: 'ASC' | 'DESC', where: object, include?: object }} options
 */
export async function findPageBySeq(model, { cursor, direction, where, include }) {
  const lastSeq = readCursor(cursor, z.int32());
  const operator = direction === 'ASC' ? Op.gt : Op.lt;
  const rows = await model.findAll({
    where: { [Op.and]: [where, cursor ? { seq: { [operator]: lastSeq } } : {}] },
    include,
    order: [['seq', direction]],
    limit: PAGE_SIZE + 1,
  });
  return cutPage(rows, (row) => row.seq);
}
