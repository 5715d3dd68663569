import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ServicesContext } from '../../components/contexts/ServicesContext';
import { useDirections } from '../useDirections';

const EXPECTED_URLS = {
  ios: 'https://maps.apple.com/?daddr=51.478000,0.000000&q=Fish%20%26%20Chips%20%231',
  android: 'https://www.google.com/maps/dir/?api=1&destination=51.478000,0.000000',
};

test("opens the platform's maps app at the place", async () => {
  const links = { open: jest.fn() };
  const wrapper = ({ children }) => <ServicesContext value={{ links }}>{children}</ServicesContext>;
  const { result } = renderHook(useDirections, { wrapper });

  await result.current({ name: 'Fish & Chips #1', lat: 51.478, lng: 1e-7 });

  expect(links.open).toHaveBeenCalledWith(EXPECTED_URLS[Platform.OS]);
});
