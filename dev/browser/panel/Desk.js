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

  return (
    <div className="desk">
      {phones.map((phone) => (
        <iframe
          key={phone}
          name={`phone${phone}`}
          title={`Phone ${phone}`}
          src={framedPhoneUrl(phone)}
          allow="camera"
        />
      ))}
      <Panel
        phones={phones}
        onSecondPhone={phones.length === 1 ? () => setPhones([phoneNumber, phoneNumber + 1]) : undefined}
      />
    </div>
  );
}

function NarrowDesk() {
  const [open, setOpen] = useState(false);

  return (
    <>
      <PhoneApp />
      {open && (
        <div className="drawer">
          <Panel phones={[phoneNumber]} onSecondPhone={() => window.open(`?phone=${phoneNumber + 1}`)} />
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
