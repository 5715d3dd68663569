import { App } from '@pinfolk/app/App';
import { useEffect } from 'react';
import { subscribeToClockChanges } from './clockChanges';
import { services } from './services';

/** The app, with stand-ins for what a browser lacks. */
export function PhoneApp() {
  useEffect(() => subscribeToClockChanges(), []);
  return <App services={services} />;
}
