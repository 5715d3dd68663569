import { formatList } from '../../utils/format';

/** The profile fields that a member can reveal in a map chat. `flag` is the key in the API's `reveal` object. */
export const REVEAL_FIELDS = [
  {
    flag: 'displayName',
    noun: 'name',
    icon: 'person',
    isSet: (me) => Boolean(me.displayName),
    isPublic: (me) => me.visibility.displayName,
  },
  {
    flag: 'photo',
    noun: 'photo',
    icon: 'image',
    isSet: (me) => Boolean(me.photoUrl),
    isPublic: (me) => me.visibility.photo,
  },
  {
    flag: 'bio',
    noun: 'bio',
    icon: 'document-text',
    isSet: (me) => Boolean(me.bio),
    isPublic: (me) => me.visibility.bio,
  },
  {
    flag: 'links',
    noun: 'links',
    icon: 'link',
    isSet: (me) => me.links.length > 0,
    isPublic: (me) => me.broadcastLinks && me.links.every((link) => link.visible),
  },
];

/** Returns the revealed fields as a phrase, such as "name, photo and bio", or '' when there are none. */
export function formatRevealedFields(reveal) {
  const nouns = REVEAL_FIELDS.filter(({ flag }) => reveal[flag]).map(({ noun }) => noun);
  return formatList(nouns);
}
