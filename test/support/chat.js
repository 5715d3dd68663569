import { randomUUID } from 'node:crypto';

/** Has `a` ask and `b` accept, on the map, and gives the conversation's id. They must be able to see each other. */
export async function startChat(a, b) {
  const request = await a.post('/requests', { toId: b.id, source: 'map' });
  return (await b.post(`/requests/${request.id}/accept`)).conversationId;
}

/** Sends a message on a member's socket, and gives the acknowledgement: `{ message }` or `{ error }`. */
export const say = (socket, conversationId, body, clientId = randomUUID()) =>
  socket.send('message:send', { conversationId, clientId, body });
