import { act, fireEvent, screen } from '@testing-library/react-native';
import { refusal } from '../../../../test/app/answerRequests';
import { renderApp } from '../../../../test/app/renderApp';

jest.useFakeTimers();

const createCard = (name) => ({
  id: name,
  name,
  age: 30,
  photos: [`https://pinfolk.example/${name}`],
  bio: '',
  distanceBand: 'under 1 km',
});

const PHOTO_IDS = ['11111111-1111-4111-8111-111111111111', '22222222-2222-4222-8222-222222222222'];

const PROFILE = {
  ...createCard('Me'),
  photoIds: PHOTO_IDS,
  photos: PHOTO_IDS.map((id) => `https://pinfolk.example/${id}`),
  interestedIn: ['woman'],
  ageMin: 18,
  ageMax: 99,
  maxKm: 25,
  paused: false,
};

const findTopCard = (name) => screen.findByText(`${name}, 30`);
const neverRespond = () => new Promise(() => {});

async function openDeck(handlers) {
  const app = await renderApp({
    handlers: {
      'GET /dating/profile': () => PROFILE,
      'GET /dating/deck': () => ({ items: ['P', 'Q', 'R'].map(createCard) }),
      'POST /dating/swipes': () => ({ matched: false }),
      ...handlers,
    },
  });
  fireEvent.press(screen.getByLabelText('Dating'));
  await findTopCard('P');
  return app;
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(500));

async function pressAndSettle(label) {
  fireEvent.press(screen.getByLabelText(label));
  await finishAnimations();
}

test('a refill during an unsaved pass does not deal that card again', async () => {
  let respondToLike;
  const { requests } = await openDeck({
    'POST /dating/swipes': ({ body }) =>
      body.liked ? new Promise((resolve) => (respondToLike = resolve)) : neverRespond(),
  });
  await pressAndSettle('Like');
  await pressAndSettle('Pass');
  respondToLike({ matched: false });
  await finishAnimations();

  expect(requests.filter((request) => request === 'GET /dating/deck')).toHaveLength(2);
  expect(screen.getAllByText(/, 30$/, { includeHiddenElements: true })).toEqual([await findTopCard('R')]);
});

test('a refill keeps the top card on top', async () => {
  const getDeck = jest
    .fn()
    .mockReturnValueOnce({ items: ['P', 'Q'].map(createCard) })
    .mockReturnValue({ items: ['Nearer', 'Q'].map(createCard) });
  await openDeck({ 'GET /dating/deck': getDeck });
  await pressAndSettle('Pass');

  expect(getDeck).toHaveBeenCalledTimes(2);
  expect(await findTopCard('Q')).toBeOnTheScreen();
});

test('a swipe that fails to save returns to the top, with the reason', async () => {
  await openDeck({ 'POST /dating/swipes': () => refusal(503, 'Pinfolk is busy') });
  await pressAndSettle('Like');

  expect(screen.getByText('Pinfolk is busy')).toBeOnTheScreen();
  expect(await findTopCard('P')).toBeOnTheScreen();
});

test('a card that is no longer available does not return', async () => {
  await openDeck({ 'POST /dating/swipes': () => refusal(404, 'This profile is no longer available') });
  await pressAndSettle('Like');

  expect(await findTopCard('Q')).toBeOnTheScreen();
});

test('a double tap swipes one card', async () => {
  const { requests } = await openDeck();
  fireEvent.press(screen.getByLabelText('Like'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await pressAndSettle('Like');

  expect(requests.filter((request) => request === 'POST /dating/swipes')).toHaveLength(1);
});

test('undo deletes the last pass and returns its card', async () => {
  const { requests } = await openDeck();
  await pressAndSettle('Pass');
  await pressAndSettle('Undo last pass');

  expect(requests).toContain('DELETE /dating/swipes/P');
  expect(await findTopCard('P')).toBeOnTheScreen();
});

test('a match made while the app was closed is displayed once, and marked seen', async () => {
  const { requests } = await renderApp({
    handlers: {
      'GET /dating/profile': () => PROFILE,
      'GET /me/unseen-matches': () => ({ items: [{ conversationId: 'chat-1', peer: createCard('P') }] }),
    },
  });
  await screen.findByText(/You and P like each other/);
  await pressAndSettle('Not now');

  expect(screen.queryByText(/like each other/)).toBeNull();
  expect(requests).toContain('POST /dating/matches/chat-1/seen');
});

async function openEditor(sectionTitle, handlers) {
  await openDeck(handlers);
  fireEvent.press(screen.getByLabelText('Dating settings'));
  fireEvent.press(await screen.findByText(sectionTitle));
  await screen.findByLabelText('Save');
}

test('the age inputs receive strings, as a native TextInput requires', async () => {
  await openEditor('Preferences');

  expect(screen.getByLabelText('Youngest age')).toHaveProp('value', '18');
});

test('a screen reader can reorder photos without a drag', async () => {
  const saveProfile = jest.fn(() => PROFILE);
  await openEditor('Photos', { 'PUT /dating/profile': saveProfile });
  fireEvent(screen.getByLabelText('Your photos'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  fireEvent(screen.getByLabelText('Photo 2'), 'accessibilityAction');
  await pressAndSettle('Make main photo');
  await pressAndSettle('Save');

  expect(saveProfile).toHaveBeenCalledWith(expect.objectContaining({ body: { photoIds: PHOTO_IDS.toReversed() } }));
});
