import { HERE_FOR } from '@pinfolk/common/mapFace';
import { profileSchema } from '@pinfolk/common/schemas/profile';
import { findOrCreateMember } from '@pinfolk/server/members/members';
import { editProfile } from '@pinfolk/server/profile/profile';
import { DEMO_LOGINS } from './logins.js';
import { drawFace, uploadDrawing } from './pictures.js';

const NAMES =
  `Amara Ben Camila Dev Elif Femi Grace Hiro Imani Jonas Keiko Luis Maya Nikhil Olga Pablo Quinn Rosa Sami Tess
  Uma Viktor Wen Ximena Yusuf Zoë Aiden Bianca Chidi Dana Emil Farah Gabe Hana Ivan Jade Kofi Lena Mateo Nia
  Omar Priya Rafi Sofia Tariq Una Vera Will Xiu Yara Zane Anika Bruno Cleo Diego Esme Finn Gita Hugo Ines`.split(/\s+/);

const BIOS = [
  'Product designer. At the library most afternoons, happy to swap notes.',
  'I put on small gigs and big dinners. Always looking for a rooftop.',
  'Second-year physics, climbing on Tuesdays.',
  'New in town. Tell me where the good dumplings are.',
  'Baker by morning, terrible chess player by night.',
  'Architect. I will talk about bridges for as long as you let me.',
  'Training for a first half marathon, slowly.',
  'Building a bike repair start-up and hiring a mechanic.',
  'Nurse on night shifts, so breakfast is my evening out.',
  'Looking for a Spanish conversation partner. I can offer Polish.',
  'Film photography, record shops and long walks by the water.',
  'Freelance translator. The person hogging the café socket is me.',
  'In town for a conference until Friday.',
  'Data analyst who would rather be sailing.',
  'Our five-a-side team is always one short on Thursdays.',
  'Law student. Will trade proofreading for coffee.',
  'I repair pianos, and play them badly.',
  'Illustrator, usually sketching strangers on the train.',
  'Accountant for small restaurants. Ask me where to eat.',
  'Learning to skate at thirty-four.',
  'Teacher, gardener and keeper of an elderly beagle.',
  'Sound engineer. My band needs a drummer.',
  'Here most lunchtimes with a crossword.',
];

/** From an open book (0) to a handle and nothing else (4). */
const switchesFor = (reserve) => ({
  visibility: { photo: reserve < 2, displayName: reserve < 3, bio: reserve < 4, hereFor: reserve < 4 },
  broadcastLinks: reserve < 2,
});

async function seedMember(ctx, { email, name }, index, reserve) {
  const { memberId, isNew } = await findOrCreateMember(ctx, { email });
  if (!isNew) return memberId;
  // No real profile can have this name, as it is too long for one.
  const linkName = `pinfolk_demo_resident_number_${String(index).padStart(3, '0')}`;
  const profile = profileSchema.parse({
    displayName: name,
    bio: BIOS[index % BIOS.length],
    hereFor: Object.keys(HERE_FOR)[index % 3],
    photoId: reserve < 2 ? await uploadDrawing(ctx, memberId, drawFace(name)) : null,
    links: [
      { platform: 'instagram', url: linkName, visible: true },
      { platform: 'linkedin', url: linkName, visible: reserve === 0 },
    ],
    onMap: true,
    ...switchesFor(reserve),
  });
  await editProfile(ctx, memberId, profile);
  return memberId;
}

/** The demo logins, and sixty residents of varied openness. */
export async function seedMembers(ctx) {
  const logins = await Promise.all(
    Object.entries(DEMO_LOGINS).map(async ([key, login], index) => [key, await seedMember(ctx, login, index, 0)]),
  );
  const residents = await Promise.all(
    NAMES.map((name, index) => seedMember(ctx, { name, email: `resident${index}@pinfolk.example` }, index, index % 5)),
  );
  return { logins: Object.fromEntries(logins), residents };
}
