import { Platform } from 'react-native';
import { useServices } from '../components/contexts/ServicesContext';
import { useApi } from '../components/contexts/SessionContext';

/** Returns a function that passes an event's iCalendar file to the device's calendar. */
export function useAddToCalendar() {
  const api = useApi();
  const { apiUrl, links, share } = useServices();

  return async function addToCalendar(event) {
    const path = `/e/${event.id}/calendar.ics`;
    // The iOS share sheet does not list Calendar, whereas Safari offers to add the file that it opens.
    if (Platform.OS === 'ios') return links.open(apiUrl + path);
    return share.shareFile({ fileName: 'event.ics', mimeType: 'text/calendar', content: await api.get(path) });
  };
}
