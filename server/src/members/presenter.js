import { mapFace } from '@pinfolk/common/mapFace';
import { imageUrl } from '../images/presenter.js';

const ALL_HIDDEN = { displayName: false, photo: false, bio: false, hereFor: false };

/** A member as they see themselves. It needs the `withProfile` scope. */
export function presentMe(ctx, member) {
  // A timed switch is off from the moment that it lapses, whether or not a sweep has run.
  const isOn = (switchedOn, until) => switchedOn && (!until || until > ctx.clock.now());
  const onMap = isOn(member.onMap, member.onMapUntil);
  const broadcastLinks = isOn(member.broadcastLinks, member.broadcastUntil);

  return {
    id: member.id,
    handle: member.handle,
    email: member.email,
    phone: member.phone,
    displayName: member.displayName,
    bio: member.bio,
    photoId: member.photoId,
    photoUrl: imageUrl(ctx, member.photo?.address) ?? null,
    hereFor: member.hereFor,
    visibility: { ...ALL_HIDDEN, ...member.visibility },
    links: member.links
      .toSorted((a, b) => a.position - b.position)
      .map(({ platform, url, visible }) => ({ platform, url, visible })),
    onMap,
    onMapUntil: onMap ? member.onMapUntil : null,
    broadcastLinks,
    broadcastUntil: broadcastLinks ? member.broadcastUntil : null,
    roughPosition: member.roughPosition,
    hideOnSignIn: member.hideOnSignIn,
    earlyUser: member.earlyUser,
    moderator: member.moderator,
    suspended: Boolean(member.suspendedAt),
  };
}

/** A member as others see them. It needs the `withProfile` scope. */
export const presentMapFace = (ctx, member) => mapFace(presentMe(ctx, member));
