import { createSession } from '@pinfolk/app/services/session';
import { useEffect, useState } from 'react';
import { devUrl } from '../addresses';
import { broadcastClockChange } from '../clockChanges';
import { services } from '../services';

async function callDev(path, body) {
  const post = body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  return (await fetch(`${devUrl}/dev${path}`, post)).json();
}

/** One of the dev server's answers, asked for again and again. Undefined while the server is away. */
export function usePolled(path, everyMs = 1000) {
  const [answer, setAnswer] = useState();

  useEffect(() => {
    const ask = () => callDev(path).then(setAnswer, () => setAnswer(undefined));
    const timer = setInterval(ask, everyMs);
    ask();
    return () => clearInterval(timer);
  }, [path, everyMs]);

  return answer;
}

export async function advanceClock(advanceSeconds) {
  const { now } = await callDev('/clock', { advanceSeconds });
  broadcastClockChange(now);
}

export const codeIn = (message) => /^\d{6}/.exec(message.text)?.[0];

/** Signs a phone in as the app itself would: it asks for a code, reads the inbox, and sends the code back. */
export async function signInAs(email, { storage, tokenStore }) {
  const session = createSession({ ...services, apiUrl: devUrl, storage, tokenStore });
  await session.restore();
  if (session.account()) await session.signOut();
  await session.api.post('/auth/request-code', { email });
  const { items } = await callDev(`/inbox?to=${encodeURIComponent(email)}`);
  await session.signIn({ email, code: items.map(codeIn).find(Boolean) });
}
