import { useState } from 'react';
import { simulatedPhone } from '../simulatedPhone';
import { signInAs, usePolled } from './devServer';

const POLL_INTERVAL_MS = 10_000;

/** Signs `phone` in to a demo account. Renders nothing when the database has no demo town. */
export function DemoLogins({ phone, runWithAppStopped }) {
  const logins = usePolled('/logins', POLL_INTERVAL_MS)?.items ?? [];
  const [pendingEmail, setPendingEmail] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleSignIn(email) {
    setPendingEmail(email);
    setErrorMessage(null);
    try {
      // A running app would react to the end of its session by erasing the new tokens.
      await runWithAppStopped(phone, () => signInAs(email, simulatedPhone(phone)));
    } catch (error) {
      setErrorMessage(error.message);
    } finally {
      setPendingEmail(null);
    }
  }

  if (logins.length === 0) return null;
  return (
    <section>
      <h2>Sign in as</h2>
      <div className="logins">
        {logins.map(({ email, name, role }) => (
          <button key={email} disabled={pendingEmail !== null} onClick={() => handleSignIn(email)}>
            <b>{name}</b> <small>{email === pendingEmail ? 'Signing in…' : role}</small>
          </button>
        ))}
      </div>
      {errorMessage && <small role="alert">{errorMessage}</small>}
    </section>
  );
}
