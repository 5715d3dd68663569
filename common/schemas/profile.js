import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { HERE_FOR } from '../mapFace.js';
import { PLATFORMS, socialLinkUrl } from '../socialLinks.js';
import { flag, id, optionalText, refuse, text } from './fields.js';

/** How long a timed switch can stay on. */
export const TIMER_HOURS = [1, 8];

const linkHint = (platform) =>
  platform === 'website'
    ? 'Enter a web address, such as https://example.com'
    : `Enter your ${PLATFORMS[platform].label} name, or paste the address of your profile there`;

const link = z
  .object({
    platform: z.enum(Object.keys(PLATFORMS), 'Choose a platform from the list'),
    url: text(LIMITS.url, 'Enter a name or an address'),
    visible: flag.default(false),
  })
  .transform((typed, check) => {
    const url = socialLinkUrl(typed.platform, typed.url);
    return url ? { ...typed, url } : refuse(check, linkHint(typed.platform), 'url');
  });

/** Null means "until switched off". */
const timer = z.literal(TIMER_HOURS, `Choose ${TIMER_HOURS.join(' or ')} hours`).nullable();

/** A change to a profile. Whatever is left out stays as it is. */
export const profileSchema = z
  .object({
    displayName: optionalText(LIMITS.displayName),
    bio: optionalText(LIMITS.bio),
    photoId: id.nullable(),
    hereFor: z.enum(Object.keys(HERE_FOR), 'Choose business, friends or just curious').nullable(),
    visibility: z.object({ displayName: flag, photo: flag, bio: flag, hereFor: flag }).partial(),
    links: z.array(link).max(LIMITS.links, `Add at most ${LIMITS.links} links`),
    onMap: flag,
    onMapHours: timer,
    broadcastLinks: flag,
    broadcastHours: timer,
    roughPosition: flag,
    hideOnSignIn: flag,
  })
  .partial();
