import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { conflict } from '../errors.js';
import { readEvent } from '../events/events.js';
import { countSold } from '../events/presenter.js';
import { swapImages } from '../images/images.js';
import { signalEventChanged } from '../seats/seats.js';
import { buildEventValues } from './eventValues.js';
import { assertEditable, assertPublishable, assertSalesPreserved, lockOwnEvent } from './guards.js';
import { hasTimeOrVenueChanged, queueChangeNotices } from './notices.js';

// `sold` and `held` are left out, because only the seats feature writes them.
const EDITABLE_TYPE_COLUMNS = ['name', 'priceMinor', 'quantity', 'salesStart', 'salesEnd', 'position'];

/** Claims the upload `coverId` for `event`, and deletes the cover that it replaces. */
export function replaceCover(ctx, event, coverId, transaction) {
  const change = { ownerId: event.organiserId, face: 'map', from: [event.coverId], to: [coverId], field: 'coverId' };
  return swapImages(ctx, change, transaction);
}

async function replaceTicketTypes({ models: { TicketType } }, eventId, ticketTypes, transaction) {
  const rows = ticketTypes.map((type) => ({ ...type, id: type.id ?? randomUUID(), eventId }));
  await TicketType.destroy({ where: { eventId, id: { [Op.notIn]: rows.map((row) => row.id) } }, transaction });
  await TicketType.bulkCreate(rows, { updateOnDuplicate: EDITABLE_TYPE_COLUMNS, transaction });
}

/** Saves a new draft, and returns it. `input` is parsed by `eventSchema`. */
export function createEvent(ctx, organiserId, input) {
  const { ticketTypes, ...columns } = buildEventValues(input);
  return ctx.db.transaction(async (transaction) => {
    await replaceCover(ctx, { organiserId, coverId: null }, columns.coverId, transaction);
    const { id } = await ctx.models.Event.create(
      { ...columns, organiserId, status: 'draft', createdAt: ctx.clock.now() },
      { transaction },
    );
    await replaceTicketTypes(ctx, id, ticketTypes, transaction);
    return readEvent(ctx, organiserId, id, transaction);
  });
}

/** Applies `change` to a draft or a published event, and notifies ticket holders of a new time or venue. */
export function updateEvent(ctx, organiserId, eventId, change) {
  return ctx.db.transaction(async (transaction) => {
    const { event, seats } = await lockOwnEvent(ctx, organiserId, eventId, transaction);
    assertEditable(ctx, event);
    const values = buildEventValues(change, event.get({ plain: true }));
    await assertSalesPreserved(ctx, { event, seats, values }, transaction);
    if (event.status === 'published') await assertPublishable(ctx, organiserId, values, transaction);

    const hasHolders = countSold(event, seats) > 0;
    if (hasHolders && hasTimeOrVenueChanged(event, values)) await queueChangeNotices(ctx, event, transaction);

    const { ticketTypes, ...columns } = values;
    await replaceCover(ctx, event, columns.coverId, transaction);
    await event.update(columns, { transaction });
    await replaceTicketTypes(ctx, eventId, ticketTypes, transaction);
    signalEventChanged(ctx, eventId, transaction);
    return readEvent(ctx, organiserId, eventId, transaction);
  });
}

/** Deletes a draft with its cover. Throws 409 for an event that has been published. */
export function deleteDraft(ctx, organiserId, eventId) {
  return ctx.db.transaction(async (transaction) => {
    const { event } = await lockOwnEvent(ctx, organiserId, eventId, transaction);
    if (event.status !== 'draft') throw conflict('not_draft', 'Only a draft can be deleted');
    await event.destroy({ transaction });
    await replaceCover(ctx, event, null, transaction);
  });
}
