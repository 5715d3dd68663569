import { CURRENCIES, DEFAULT_CURRENCY } from '@pinfolk/common/money';
import { addDays } from 'date-fns/addDays';
import { getCalendars, getLocales } from 'expo-localization';
import { serverNow } from '../../services/serverTime';
import { getDeviceDate } from '../../utils/wallClock';

export const NEW_TICKET_TYPE = { id: null, name: '', price: '', quantity: '', salesStart: null, salesEnd: null };

/** Returns the editor's values for a new event: an evening a week from now, in the device's zone and currency. */
export function createNewEventValues() {
  const date = getDeviceDate(addDays(serverNow(), 7));
  const [{ currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();

  return {
    title: '',
    description: '',
    coverId: null,
    coverUrl: null,
    mode: 'in_person',
    venueName: null,
    lat: null,
    lng: null,
    joinUrl: '',
    startAt: `${date}T19:00`,
    endAt: `${date}T21:00`,
    tz: timeZone,
    capacity: '',
    currency: currencyCode in CURRENCIES ? currencyCode : DEFAULT_CURRENCY,
    ticketTypes: [],
  };
}
