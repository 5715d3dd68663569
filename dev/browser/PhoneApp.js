import { App } from '@pinfolk/app/App';
import { services } from './services';

/** The app, with stand-ins for what a browser lacks. */
export const PhoneApp = () => <App services={services} />;
