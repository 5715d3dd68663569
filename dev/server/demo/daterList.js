/**
 * @typedef {object} DemoDater
 * @property {string} name
 * @property {'woman' | 'man' | 'nonbinary'} gender
 * @property {number} age
 * @property {number} hairVariant In the Notionists avatar set.
 * @property {string} bio
 */

const createDater = ([name, gender, age, hairVariant, bio]) => ({ name, gender, age, hairVariant, bio });

/** @type {DemoDater} */
export const LOGIN_DATER = createDater(['Noor', 'woman', 29, 28, 'Bookshops, bouldering and very long breakfasts.']);

/** @type {DemoDater[]} Nearest to the town centre first. */
export const RESIDENT_DATERS = [
  ['Jules', 'man', 31, 33, 'I make a serious risotto and unserious playlists.'],
  ['Wren', 'woman', 28, 57, 'Ceramics on Sundays. Most of my mugs stand up now.'],
  ['Ash', 'nonbinary', 27, 32, 'Sound engineer. I know which gigs are worth the queue.'],
  ['Marisol', 'woman', 33, 23, 'Vet. You will be ranked behind my greyhound, but only just.'],
  ['Tobias', 'man', 35, 17, 'Looking for someone to lose a pub quiz with.'],
  ['Kenji', 'man', 26, 5, 'Lake swims from May to October. Soup for the rest of the year.'],
  ['Leila', 'woman', 30, 63, 'Museum person. I read every label and I am not sorry.'],
  ['Rowan', 'nonbinary', 34, 43, 'Forty houseplants and one spare chair.'],
  ['Andre', 'man', 29, 60, 'Teacher, cyclist, keeper of a sourdough starter named Gerald.'],
  ['Mei', 'woman', 24, 46, 'Show me your favourite cheap dinner and I will show you mine.'],
  ['Callum', 'man', 41, 31, 'Carpenter. Good at shelves, learning to dance.'],
  ['Odette', 'woman', 45, 37, 'Jazz, night trains and arguing about films on the walk home.'],
  ['Sasha', 'nonbinary', 22, 56, 'Art student. I will draw you on a napkin.'],
  ['Temi', 'woman', 21, 59, 'Roller skating, badly, with total commitment.'],
  ['Idris', 'man', 23, 9, 'Grad student who needs a reason to leave the lab.'],
  ['Paloma', 'woman', 37, 36, 'I plan trips around bakeries.'],
  ['Marcus', 'man', 52, 26, 'Two grown kids, one small boat, plenty of weekends.'],
  ['Ingrid', 'woman', 56, 20, 'Retired early, busier than ever. Birdwatching is a date.'],
  ['Ravi', 'man', 33, 19, 'Will queue for dumplings. Will not share the last one.'],
  ['Billie', 'nonbinary', 43, 58, 'Librarian by day, bassist by request.'],
  ['Yasmin', 'woman', 26, 47, 'Early runs, late karaoke, a nap in between.'],
  ['Walter', 'man', 64, 55, 'Still think the best evening is a long table and no hurry.'],
  ['Freya', 'woman', 32, 39, 'Out past the last train stop, with bees.'],
  ['Nico', 'man', 30, 1, 'Worth the drive, says my mother.'],
].map(createDater);
