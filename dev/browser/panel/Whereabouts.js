import { moveBy } from '@pinfolk/common/geo';
import { useEffect, useState } from 'react';
import { simulatedPhone, TOWN_CENTRE } from '../simulatedPhone';

const STEP_KM = 0.3;
const DIRECTIONS = { North: [0, 1], East: [1, 0], South: [0, -1], West: [-1, 0] };
const PERMISSIONS = { undetermined: 'Ask', granted: 'Allow', approximate: 'Approximate', denied: 'Deny' };

/** Moves a phone, and answers for its location permission. */
export function Whereabouts({ phone }) {
  const [{ conditions, changeConditions, onConditions }] = useState(() => simulatedPhone(phone));
  const [{ position, permission, hasFix }, setConditions] = useState(conditions);
  useEffect(() => onConditions(setConditions), [onConditions]);

  return (
    <>
      <section>
        <h2>Move me</h2>
        <small>
          At {position.lat.toFixed(4)}, {position.lng.toFixed(4)}. Each step is {STEP_KM * 1000} m.
        </small>
        <div className="choices">
          {Object.entries(DIRECTIONS).map(([name, [east, north]]) => (
            <button
              key={name}
              onClick={() => changeConditions({ position: moveBy(position, east * STEP_KM, north * STEP_KM) })}
            >
              {name}
            </button>
          ))}
          <button onClick={() => changeConditions({ position: TOWN_CENTRE })}>Centre</button>
        </div>
      </section>
      <section>
        <h2>Location</h2>
        <div className="choices">
          {Object.entries(PERMISSIONS).map(([value, label]) => (
            <button
              key={value}
              aria-pressed={value === permission}
              onClick={() => changeConditions({ permission: value })}
            >
              {label}
            </button>
          ))}
          <button aria-pressed={!hasFix} onClick={() => changeConditions({ hasFix: !hasFix })}>
            No fix
          </button>
        </div>
      </section>
    </>
  );
}
