import { EventScreen } from './EventScreen';

export const eventsScreens = [{ name: 'Event', component: EventScreen, path: 'e/:eventId' }];
