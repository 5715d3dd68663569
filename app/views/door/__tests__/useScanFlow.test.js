import { act, renderHook } from '@testing-library/react-native';
import { useScanFlow } from '../useScanFlow';

jest.useFakeTimers();

function renderScanFlow() {
  const scanCode = jest.fn(async () => ({ result: 'valid' }));
  const { result } = renderHook(() => useScanFlow(scanCode));
  return {
    getScannedCodes: () => scanCode.mock.calls.flat(),
    showCodes: (...codes) => act(async () => codes.forEach(result.current.handleCameraCode)),
    dismissVerdict: () => act(() => result.current.dismissVerdict()),
  };
}

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

test('a code that is reported several times before a render is scanned once', async () => {
  const { showCodes, getScannedCodes } = renderScanFlow();
  await showCodes('A', 'A', 'A');
  expect(getScannedCodes()).toEqual(['A']);
});

test('codes that stay in view after their verdicts are dismissed are not scanned again', async () => {
  const { showCodes, dismissVerdict, getScannedCodes } = renderScanFlow();
  for (let second = 0; second < 10; second += 1) {
    await showCodes('A', 'B');
    dismissVerdict();
    advanceSeconds(1);
  }
  expect(getScannedCodes()).toEqual(['A', 'B']);
});

test('a code that leaves the view and returns is scanned again', async () => {
  const { showCodes, dismissVerdict, getScannedCodes } = renderScanFlow();
  await showCodes('A');
  dismissVerdict();
  advanceSeconds(3);
  await showCodes('A');
  expect(getScannedCodes()).toEqual(['A', 'A']);
});

test('no code is scanned while a verdict is shown', async () => {
  const { showCodes, getScannedCodes } = renderScanFlow();
  await showCodes('A');
  advanceSeconds(60);
  await showCodes('A', 'B');
  expect(getScannedCodes()).toEqual(['A']);
});
