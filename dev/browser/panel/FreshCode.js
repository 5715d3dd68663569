import { useEffect, useState } from 'react';
import { codeIn, usePolled } from './devServer';

const SHOW_FOR_MS = 15_000;

/** Shows a sign-in code as it is sent, as a phone's notification would. */
export function FreshCode() {
  const inbox = usePolled('/inbox')?.items;
  const latest = inbox?.find(codeIn);
  const latestId = inbox && (latest?.id ?? 0);
  const [seenId, setSeenId] = useState();
  // Whatever was in the inbox before the page opened is not news.
  if (seenId === undefined && latestId !== undefined) setSeenId(latestId);

  useEffect(() => {
    const timer = setTimeout(() => setSeenId(latestId), SHOW_FOR_MS);
    return () => clearTimeout(timer);
  }, [latestId]);

  if (!(latestId > seenId)) return null;
  return (
    <button className="fresh-code" onClick={() => setSeenId(latestId)}>
      Code for {latest.to} <b>{codeIn(latest)}</b>
    </button>
  );
}
