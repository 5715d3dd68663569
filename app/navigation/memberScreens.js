import { chatScreens } from '../views/chat/screens';
import { checkoutScreens } from '../views/checkout/screens';
import { dashboardScreens } from '../views/dashboard/screens';
import { datingScreens } from '../views/dating/screens';
import { doorScreens } from '../views/door/screens';
import { eventsScreens } from '../views/events/screens';
import { guestsScreens } from '../views/guests/screens';
import { hostingScreens } from '../views/hosting/screens';
import { introductionsScreens } from '../views/introductions/screens';
import { meScreens } from '../views/me/screens';
import { moderationScreens } from '../views/moderation/screens';
import { placesScreens } from '../views/places/screens';
import { promotionsScreens } from '../views/promotions/screens';
import { quietPlacesScreens } from '../views/quietPlaces/screens';
import { safetyScreens } from '../views/safety/screens';
import { settingsScreens } from '../views/settings/screens';
import { ticketsScreens } from '../views/tickets/screens';
import { Tabs } from './Tabs';

/** @type {import('./ScreenStack').ScreenEntry[]} */
export const memberScreens = [
  { name: 'Tabs', component: Tabs },
  ...chatScreens,
  ...checkoutScreens,
  ...dashboardScreens,
  ...datingScreens,
  ...doorScreens,
  ...eventsScreens,
  ...guestsScreens,
  ...hostingScreens,
  ...introductionsScreens,
  ...meScreens,
  ...moderationScreens,
  ...placesScreens,
  ...promotionsScreens,
  ...quietPlacesScreens,
  ...safetyScreens,
  ...settingsScreens,
  ...ticketsScreens,
];
