import { z } from 'zod';
import { cutPage, PAGE_SIZE, readCursor } from '../db/paging.js';
import { conflict, notFound } from '../errors.js';
import { presentHiddenBusiness } from './presenter.js';
import { findActivePromotion } from './promotions.js';

const cursorSchema = z.object({ hiddenAt: z.iso.datetime().pipe(z.coerce.date()), id: z.uuid() });

const FIND_PAGE = `
  select id, name, category, hidden_at as "hiddenAt" from hidden_businesses
  where member_id = $memberId and ($id::uuid is null or (hidden_at, id) < ($hiddenAt, $id))
  order by hidden_at desc, id desc
  limit ${PAGE_SIZE + 1}`;

/** Hides `promotionId` and its owner's later promotions from `memberId`. Hiding again returns the same entry. */
export async function hideBusiness(ctx, memberId, promotionId) {
  const promotion = await findActivePromotion(ctx, { id: promotionId });
  if (!promotion) throw notFound('This promotion has ended');
  const { ownerId, name, category } = promotion;
  if (ownerId === memberId) throw conflict('own_promotion', 'This is your own promotion');

  const [entry] = await ctx.models.HiddenBusiness.findCreateFind({
    where: { memberId, ownerId },
    defaults: { name, category, hiddenAt: ctx.clock.now() },
  });
  return presentHiddenBusiness(entry);
}

/** Throws 404 unless `id` is an entry in the hidden list of `memberId`. */
export async function unhideBusiness({ models }, memberId, id) {
  const deletedCount = await models.HiddenBusiness.destroy({ where: { id, memberId } });
  if (deletedCount === 0) throw notFound();
}

/** Returns one page of the businesses that `memberId` has hidden, newest first. */
export async function listHiddenBusinesses({ db }, memberId, { cursor }) {
  const pageStart = readCursor(cursor, cursorSchema) ?? { hiddenAt: null, id: null };
  const fetchedRows = await db.rows(FIND_PAGE, { memberId, ...pageStart });
  const { rows, next } = cutPage(fetchedRows, ({ hiddenAt, id }) => ({ hiddenAt, id }));
  return { items: rows.map(presentHiddenBusiness), next };
}
