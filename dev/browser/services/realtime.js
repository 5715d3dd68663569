import { createSocketRealtime } from '@pinfolk/app/services/realtime';

// A browser's WebSocket cannot set headers, so the token goes in socket.io's connect packet.
const createAuthOptions = (getToken) => ({ auth: (send) => send({ token: getToken() }) });

export const createRealtime = (options) => createSocketRealtime({ ...options, createAuthOptions });
