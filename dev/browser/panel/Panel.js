import { useState } from 'react';
import { DemoLogins } from './DemoLogins';
import { advanceClock, usePolled } from './devServer';
import { LinkOpener } from './LinkOpener';
import { Whereabouts } from './Whereabouts';

const JUMPS = { '10 min': 600, '1 hour': 3600, '1 day': 86_400, '1 week': 604_800 };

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

/**
 * @param {object} props
 * @param {number[]} props.phones
 * @param {(phone: number, task: () => Promise<void>) => Promise<void>} props.runWithAppStopped
 * @param {() => void} [props.onSecondPhone]
 */
export function Panel({ phones, runWithAppStopped, onSecondPhone }) {
  const [chosen, setChosen] = useState();
  const phone = chosen ?? phones.at(-1);

  return (
    <aside className="panel">
      <header className="choices">
        <h1>Dev panel</h1>
        {phones.length > 1 &&
          phones.map((number) => (
            <button key={number} aria-pressed={number === phone} onClick={() => setChosen(number)}>
              Phone {number}
            </button>
          ))}
        {onSecondPhone && <button onClick={onSecondPhone}>Open a second phone</button>}
      </header>
      <small>Sign up with any email address or phone number. Nothing is really sent: the code appears here.</small>
      <DemoLogins phone={phone} runWithAppStopped={runWithAppStopped} />
      <Whereabouts key={phone} phone={phone} />
      <Clock />
      <LinkOpener phone={phone} />
      <Inbox />
    </aside>
  );
}
