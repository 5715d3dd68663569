import { sendMessage, sendRequest, signUpGroup, startChat } from './chat.js';
import { matchDaters, startDating } from './dating.js';
import { addDoorStaff, scanCode as scanTicket } from './door.js';
import { createDraft, createTicketType, publishEvent } from './events.js';
import { uploadImage } from './images.js';
import { createCode, scanCode as scanIntroduction } from './introductions.js';
import { buyTickets, holdSeats } from './orders.js';
import { createIsolatedPosition } from './presence.js';
import { marker } from './privacy.js';
import { savePromotion } from './promotions.js';

const MARKER_NAMES = `email displayName bio link message requestNote datingName datingBio promotionName promotionText
  placeName holderName eventTitle eventDescription venueName joinUrl ticketTypeName draftTitle announcement
  reportDetails`.split(/\s+/);

async function addProfile({ member, markers, position }) {
  await member.patch('/me', {
    displayName: markers.displayName,
    bio: markers.bio,
    photoId: (await uploadImage(member)).id,
    visibility: { displayName: true, bio: true, photo: true },
    links: [{ platform: 'instagram', url: markers.link, visible: true }],
    broadcastLinks: true,
  });
  await member.patch('/me/alerts', { unreadEmail: true });
  await member.post('/places', { name: markers.placeName, ...position });
}

async function sendOneMessage(sender, conversationId, body) {
  const socket = await sender.connect();
  await sendMessage(socket, conversationId, body);
  socket.close();
}

async function addChats({ member, friend, neighbour, blocker, markers }) {
  const conversationId = await startChat(member, friend);
  await sendOneMessage(member, conversationId, markers.message);
  await sendOneMessage(member, conversationId, markers.message);
  await sendOneMessage(neighbour, await startChat(neighbour, friend), 'Hello');
  await sendRequest(member, neighbour, markers.requestNote);
  await scanIntroduction(member, await createCode(neighbour));
  await blocker.post('/blocks', { targetId: member.id, source: 'map' });
  await member.post('/blocks', { targetId: blocker.id, source: 'map' });
  const report = { kind: 'person', targetId: blocker.id, reason: 'spam', details: markers.reportDetails };
  await member.post('/reports', report);
  return { conversationId };
}

async function addDating({ member, match, neighbour, markers, position }) {
  const datingProfile = await startDating(member, { name: markers.datingName, bio: markers.datingBio, ...position });
  await Promise.all([startDating(match, position), startDating(neighbour, position)]);
  await matchDaters(member, match);
  return { datingProfile };
}

async function addPromotion({ member, neighbour, markers, position }) {
  const imageId = (await uploadImage(member)).id;
  const content = { name: markers.promotionName, text: markers.promotionText, imageId };
  const promotion = await savePromotion(member, { ...content, ...position });
  await neighbour.post('/me/hidden-businesses', { promotionId: promotion.id });
  return { promotion };
}

async function addAttendance({ member, friend, organiser, markers }) {
  const ticketTypes = [
    createTicketType({ quantity: 5 }),
    createTicketType({ name: 'Free', priceMinor: 0, quantity: 5 }),
  ];
  const attendedEvent = await publishEvent(organiser, { capacity: 10, ticketTypes });
  const eventPath = `/events/${attendedEvent.id}`;
  await buyTickets(member, attendedEvent, { holderName: markers.holderName });
  await holdSeats(member, attendedEvent, { holderName: markers.holderName });
  await member.post(`${eventPath}/rsvp`);
  const friendTicket = await friend.post(`${eventPath}/rsvp`);
  await Promise.all([member.put(`${eventPath}/guests/me`), friend.put(`${eventPath}/guests/me`)]);
  await addDoorStaff(organiser, attendedEvent, member);
  await scanTicket(member, attendedEvent, friendTicket.code);
  return { attendedEvent };
}

async function addHosting({ member, friend, markers, position }) {
  const hostedEvent = await publishEvent(member, {
    title: markers.eventTitle,
    description: markers.eventDescription,
    coverId: (await uploadImage(member)).id,
    mode: 'hybrid',
    venueName: markers.venueName,
    joinUrl: `https://example.com/${markers.joinUrl}`,
    ticketTypes: [createTicketType({ name: markers.ticketTypeName })],
    ...position,
  });
  const { order: friendOrder } = await buyTickets(friend, hostedEvent);
  await member.post(`/events/${hostedEvent.id}/announcements`, { text: markers.announcement });
  await createDraft(member, { title: markers.draftTitle });
  await member.put('/me/paypal', { clientId: 'client-id', clientSecret: 'client-secret' });
  return { hostedEvent, friendOrder };
}

/**
 * Creates a `member` who has used every feature, with one of `markers` in each text, and the members they dealt with:
 * - `friend` has two unread messages from the member and one from `neighbour`, has `friendOrder` for the member's
 *   `hostedEvent`, and was checked in by the member at `attendedEvent`, where both are on the guest list;
 * - `neighbour` has a pending request from the member and the member's dating card, and has hidden their `promotion`;
 * - `organiser` hosts `attendedEvent`, where the member has a paid ticket, an RSVP and a hold, and is door staff;
 * - `match` has a dating match with the member, and `blocker` has blocked the member.
 */
export async function createActiveMember(server) {
  const markers = Object.fromEntries(MARKER_NAMES.map((name) => [name, marker(name)]));
  const profiles = [{ email: `${markers.email}@example.com` }, {}, {}, {}, {}, {}];
  const [member, friend, neighbour, organiser, match, blocker] = await signUpGroup(server, profiles);
  const fixture = { member, friend, neighbour, organiser, match, blocker, markers, position: createIsolatedPosition() };

  for (const addFeature of [addProfile, addChats, addDating, addPromotion, addAttendance, addHosting]) {
    Object.assign(fixture, await addFeature(fixture));
  }
  await server.finishJobs();
  return fixture;
}

/** Reads `allViews` of other members that can show the fixture's `member`, and returns those that do as `visibleIn`. */
export async function findViewsShowingMember(fixture) {
  const { member, friend, neighbour, match, position, attendedEvent, hostedEvent, datingProfile, promotion } = fixture;
  const area = new URLSearchParams({ ...position, radiusKm: 1 });
  const views = {
    map: [friend, '/nearby/people', member.id],
    person: [friend, `/people/${member.id}`, member.id],
    chats: [friend, '/conversations', member.id],
    requests: [neighbour, '/requests', member.id],
    guestList: [friend, `/events/${attendedEvent.id}/guests`, member.id],
    datingDeck: [neighbour, '/dating/deck', datingProfile.id],
    datingChats: [match, '/conversations', datingProfile.id],
    promotions: [friend, `/nearby/promotions?${area}`, promotion.id],
    nearbyEvents: [neighbour, `/nearby/events?${area}`, hostedEvent.id],
    discover: [neighbour, `/events?${area}`, hostedEvent.id],
    eventDetail: [neighbour, `/events/${hostedEvent.id}`, hostedEvent.description],
    publicEventPage: [neighbour, `/e/${hostedEvent.id}`, hostedEvent.description],
  };

  const viewNames = [];
  for (const [viewName, [viewer, path, expectedText]] of Object.entries(views)) {
    const response = await viewer.send('GET', path);
    if ((await response.text()).includes(expectedText)) viewNames.push(viewName);
  }
  return { visibleIn: viewNames, allViews: Object.keys(views) };
}
