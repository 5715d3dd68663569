import { randomUUID } from 'node:crypto';
import { finishJobs, runSweeps } from '@pinfolk/dev-server/settle';
import { startDevServer } from '@pinfolk/dev-server/startDevServer';
import { startSession } from '@pinfolk/server/auth/sessions';
import { createLog } from '@pinfolk/server/log';
import { findOrCreateMember } from '@pinfolk/server/members/members';
import getPort from 'get-port';
import { createClient } from './client.js';
import { createScratchDatabase } from './scratchDatabase.js';

const PINO_ERROR = 50;

export const randomEmail = () => `${randomUUID()}@example.com`;

/** The last sign-in code that a dev server sent to a contact. */
export async function readCode(url, to) {
  const { items } = await createClient(url).get(`/dev/inbox?to=${encodeURIComponent(to)}`);
  return items.map(({ text }) => /^\d{6}/.exec(text)?.[0]).find(Boolean);
}

function createMemberClient(url, { id, handle, email }, { accessToken, refreshToken }) {
  return { ...createClient(url, accessToken), id, handle, email, accessToken, refreshToken };
}

/** Signs in to a dev server through the real code flow, and gives a client that acts as that member. */
export async function signIn(url, email = randomEmail()) {
  const guest = createClient(url);
  await guest.post('/auth/request-code', { email });
  const { user, ...tokens } = await guest.post('/auth/verify', { email, code: await readCode(url, email) });
  return createMemberClient(url, user, tokens);
}

/** Like `signIn` with a random email, but skips the code flow, which would dominate the run time of most tests. */
async function createMember({ url, ctx }) {
  const { memberId } = await findOrCreateMember(ctx, { email: randomEmail() });
  return createMemberClient(url, await ctx.models.Member.findByPk(memberId), await startSession(ctx, memberId));
}

/**
 * The dev server, in this process, on a scratch database that `close` drops.
 * @param {Partial<Parameters<typeof startDevServer>[0]>} [options]
 */
export async function startTestServer({ environment, ...options } = {}) {
  const database = await createScratchDatabase();
  const logs = [];
  const keepLine = (line) => {
    logs.push(line);
    if (JSON.parse(line).level >= PINO_ERROR) process.stderr.write(line);
  };
  const server = await startDevServer({
    environment: { DATABASE_URL: database.url, PORT: await getPort(), ...environment },
    log: createLog({ write: keepLine }),
    ...options,
  });

  return {
    ...server,
    logs,
    guest: createClient(server.url),

    /** Returns a client for a member with `profile` applied. Given `email`, it signs in through the code flow. */
    async signUp({ email, ...profile } = {}) {
      const member = email ? await signIn(server.url, email) : await createMember(server);
      if (Object.keys(profile).length > 0) await member.patch('/me', profile);
      return member;
    },

    finishJobs: () => finishJobs(server.ctx),

    /** Moves the clock on by `ms`, then runs the sweeps and their jobs. */
    async advance(ms) {
      await server.ctx.clock.advance(ms / 1000);
      await runSweeps(server.ctx);
    },

    async close() {
      await server.close();
      await database.drop();
    },
  };
}
