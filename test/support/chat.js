import { randomUUID } from 'node:crypto';
import { createIsolatedPosition, signUpNearby } from './presence.js';

export const sendRequest = (sender, recipient, note) =>
  sender.post('/requests', { toId: recipient.id, source: 'map', note });

export const blockMember = (blocker, target) => blocker.post('/blocks', { targetId: target.id, source: 'map' });

/** Opens a map chat between two members who can see each other, and returns the conversation id. */
export async function startChat(sender, recipient, note) {
  const request = await sendRequest(sender, recipient, note);
  return (await recipient.post(`/requests/${request.id}/accept`)).conversationId;
}

/** Returns the acknowledgement: `{ message }` or `{ error }`. */
export const sendMessage = (socket, conversationId, body, clientId = randomUUID()) =>
  socket.send('message:send', { conversationId, clientId, body });

export const getMessages = async (member, conversationId, query) =>
  (await member.get(`/conversations/${conversationId}/messages?${new URLSearchParams(query)}`)).items;

/** Signs up one visible member per profile at `position`, by default a cell that no other test uses. */
export function signUpGroup(server, profiles, position = createIsolatedPosition()) {
  return Promise.all(profiles.map((profile) => signUpNearby(server, profile, position)));
}

/** Returns two members with a map chat and a connected socket each, and a neighbour, `carol`, outside the chat. */
export async function createChatFixture(server, aliceProfile = {}) {
  const [alice, bob, carol] = await signUpGroup(server, [aliceProfile, {}, {}]);
  const conversationId = await startChat(alice, bob);
  const [aliceSocket, bobSocket] = await Promise.all([alice.connect(), bob.connect()]);
  return { alice, bob, carol, aliceSocket, bobSocket, conversationId };
}

/** Inserts `count` members without signing them in, and returns their ids. */
export async function insertMembers({ ctx }, count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const createdAt = ctx.clock.now();
  await ctx.models.Member.bulkCreate(ids.map((id) => ({ id, email: `${id}@example.com`, handle: id, createdAt })));
  return ids;
}

/** Follows `next` to the end of the list at `path`, and returns one array of item ids per page. */
export async function getPagedIds(member, path) {
  const pages = [];
  let cursor = '';
  do {
    const { items, next } = await member.get(`${path}?cursor=${cursor}`);
    pages.push(items.map(({ id }) => id));
    cursor = next;
  } while (cursor);
  return pages;
}
