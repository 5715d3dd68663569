import { useState } from 'react';
import { simulatedPhone } from '../simulatedPhone';
import { advanceClock, signInAs, usePolled } from './devServer';
import { Whereabouts } from './Whereabouts';

const JUMPS = { '10 min': 600, '1 hour': 3600, '1 day': 86_400, '1 week': 604_800 };

function Logins({ phone, restart }) {
  const logins = usePolled('/logins', 10_000)?.items ?? [];

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="logins">
        {logins.map(({ email, name, role }) => (
          <button key={email} onClick={() => signInAs(email, simulatedPhone(phone)).then(() => restart(phone))}>
            <b>{name}</b> <small>{role}</small>
          </button>
        ))}
      </div>
    </section>
  );
}

function Clock() {
  const now = usePolled('/clock')?.now;

  return (
    <section>
      <h2>Advance the clock</h2>
      <small>
        {now ? `The server's time is ${new Date(now).toLocaleString()}` : 'The dev server is not answering'}
      </small>
      <div className="choices">
        {Object.entries(JUMPS).map(([label, seconds]) => (
          <button key={label} onClick={() => advanceClock(seconds)}>
            +{label}
          </button>
        ))}
      </div>
    </section>
  );
}

function Inbox() {
  const messages = usePolled('/inbox')?.items ?? [];

  return (
    <section>
      <h2>Inbox</h2>
      {messages.length === 0 && <small>Mail and SMS land here, whoever they are sent to.</small>}
      {messages.map(({ id, to, subject = 'SMS', text }) => (
        <article key={id}>
          <b>{subject}</b>
          <small>To {to}</small>
          <p>{text}</p>
        </article>
      ))}
    </section>
  );
}

/** @param {{ phones: number[], restart: (phone: number) => void, onSecondPhone?: () => void }} props */
export function Panel({ phones, restart, onSecondPhone }) {
  const [chosen, setChosen] = useState();
  const phone = chosen ?? phones.at(-1);

  return (
    <aside className="panel">
      <h1>Dev panel</h1>
      <div className="choices">
        {phones.length > 1 &&
          phones.map((number) => (
            <button key={number} aria-pressed={number === phone} onClick={() => setChosen(number)}>
              Control phone {number}
            </button>
          ))}
        {onSecondPhone && <button onClick={onSecondPhone}>Open a second phone</button>}
      </div>
      <Logins phone={phone} restart={restart} />
      <Whereabouts key={phone} phone={phone} />
      <Clock />
      <Inbox />
    </aside>
  );
}
