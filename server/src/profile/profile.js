import { after, HOUR } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { signedOut } from '../errors.js';
import { readdressImage, swapImages } from '../images/images.js';
import { lockMember, readMe } from '../members/members.js';
import { syncPresenceWithProfile } from '../presence/presence.js';

/** When a timed switch goes off by itself. With no `hours` given, a timer that is running keeps running. */
function timerEnd({ clock }, { on, hours, current }) {
  if (!on || hours === null) return null;
  return hours ? after(clock.now(), hours * HOUR) : current;
}

async function changePhoto(ctx, was, { photoId = was.photoId, visibility }, transaction) {
  const change = { ownerId: was.id, face: 'map', from: [was.photoId], to: [photoId], field: 'photoId' };
  await swapImages(ctx, change, transaction);
  if (photoId && was.visibility.photo && visibility?.photo === false) await readdressImage(ctx, photoId, transaction);
}

async function replaceLinks({ models }, memberId, links, transaction) {
  await models.SocialLink.destroy({ where: { memberId }, transaction });
  const rows = links.map((link, position) => ({ ...link, memberId, position }));
  await models.SocialLink.bulkCreate(rows, { transaction });
}

/** Applies a change, and brings the member's pin into line in the same transaction. */
export async function applyProfileChange(ctx, memberId, change, transaction) {
  const member = await lockMember(ctx, memberId, transaction);
  const was = await readMe(ctx, memberId, transaction);
  const {
    links,
    onMap = was.onMap,
    onMapHours,
    broadcastLinks = was.broadcastLinks,
    broadcastHours,
    ...fields
  } = change;

  await changePhoto(ctx, was, fields, transaction);
  if (links) await replaceLinks(ctx, memberId, links, transaction);
  await member.update(
    {
      ...fields,
      visibility: { ...was.visibility, ...fields.visibility },
      onMap,
      onMapUntil: timerEnd(ctx, { on: onMap, hours: onMapHours, current: was.onMapUntil }),
      broadcastLinks,
      broadcastUntil: timerEnd(ctx, { on: broadcastLinks, hours: broadcastHours, current: was.broadcastUntil }),
    },
    { transaction },
  );

  const me = await readMe(ctx, memberId, transaction);
  await syncPresenceWithProfile(ctx, me, transaction);
  return me;
}

export const editProfile = (ctx, memberId, change) =>
  ctx.db.transaction((transaction) => applyProfileChange(ctx, memberId, change, transaction));

/** Readers already treat a lapsed switch as off. An empty edit stores that, and tells the maps that are open. */
export async function switchOffLapsedTimers(ctx) {
  const lapsed = { [Op.lte]: ctx.clock.now() };
  const members = await ctx.models.Member.findAll({
    where: { [Op.or]: [{ onMapUntil: lapsed }, { broadcastUntil: lapsed }] },
    attributes: ['id'],
  });
  for (const { id } of members) await editProfile(ctx, id, {});
}

export async function exportProfile(ctx, memberId) {
  const member = await ctx.models.Member.findByPk(memberId);
  if (!member) throw signedOut();
  return { profile: { ...(await readMe(ctx, memberId)), createdAt: member.createdAt } };
}
