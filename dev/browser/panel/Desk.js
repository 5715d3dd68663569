import { useEffect, useState } from 'react';
import { framedPhoneUrl, phoneNumber } from '../addresses';
import { PhoneApp } from '../PhoneApp';
import { subscribeToSignIns } from '../simulatedPhone';
import { FreshCode } from './FreshCode';
import { Panel } from './Panel';

// Decided once, since moving the app into or out of a frame would restart it.
const isWide = window.innerWidth >= 860;

function WideDesk() {
  const [phones, setPhones] = useState([phoneNumber]);
  const [stoppedPhone, setStoppedPhone] = useState(null);

  async function runWithAppStopped(phone, task) {
    setStoppedPhone(phone);
    await task().finally(() => setStoppedPhone(null));
  }

  return (
    <div className="desk">
      {phones.map((phone) => (
        <iframe
          key={phone}
          name={`phone${phone}`}
          title={`Phone ${phone}`}
          src={phone === stoppedPhone ? 'about:blank' : framedPhoneUrl(phone)}
          allow="camera"
        />
      ))}
      <Panel
        phones={phones}
        runWithAppStopped={runWithAppStopped}
        onSecondPhone={phones.length === 1 ? () => setPhones([phoneNumber, phoneNumber + 1]) : undefined}
      />
    </div>
  );
}

function NarrowDesk() {
  const [open, setOpen] = useState(false);
  const [isAppStopped, setIsAppStopped] = useState(false);

  async function runWithAppStopped(_phone, task) {
    setIsAppStopped(true);
    await task().finally(() => setIsAppStopped(false));
    setOpen(false);
  }

  return (
    <>
      {!isAppStopped && <PhoneApp />}
      {open && (
        <div className="drawer">
          <Panel
            phones={[phoneNumber]}
            runWithAppStopped={runWithAppStopped}
            onSecondPhone={() => window.open(`?phone=${phoneNumber + 1}`)}
          />
        </div>
      )}
      <button className="drawer-tab" aria-label="Dev panel" aria-expanded={open} onClick={() => setOpen(!open)}>
        {open ? 'close' : 'dev'}
      </button>
    </>
  );
}

/** The page around the app: phone frames beside the dev panel or, in a narrow window, the panel behind a tab. */
export function Desk() {
  // Remounting FreshCode dismisses the code that a sign-in has just used.
  const [signInCount, setSignInCount] = useState(0);
  useEffect(() => subscribeToSignIns(() => setSignInCount((count) => count + 1)), []);

  return (
    <>
      {isWide ? <WideDesk /> : <NarrowDesk />}
      <FreshCode key={signInCount} />
    </>
  );
}
