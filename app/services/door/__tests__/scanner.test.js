import { HOUR } from '@pinfolk/common/time';
import { onlineManager } from '@tanstack/react-query';
import { createDoorList } from '../../../../test/app/doorFixtures';
import { createMemoryStorage } from '../../../../test/app/memoryStores';
import { ApiError, unreachable } from '../../apiError';
import { getScanLog } from '../scanLog';
import { createScanner } from '../scanner';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.useFakeTimers();

const VALID = { code: 'valid.code', reference: 'K7QM29XD' };
const USED = { code: 'used.code', reference: 'AAAA2222', status: 'checked_in', checkedInAt: new Date(1.7e12) };
const CANCELLED = { code: 'cancelled.code', reference: 'BBBB3333', status: 'cancelled' };
const LIST = createDoorList('event', [VALID, USED, CANCELLED], { clockOffsetMs: 0 });

function setUpScanner({ isOnline, list = LIST, storage = createMemoryStorage() }) {
  onlineManager.setOnline(isOnline);
  const post = jest.fn();
  const session = { api: { post }, checkConnection: jest.fn() };
  const scanner = createScanner({ session, storage, eventId: 'event', getList: () => list });
  return { ...scanner, post, storage, scanLog: getScanLog(storage) };
}

describe('offline', () => {
  test.each([
    [VALID.code, { result: 'valid', typeName: 'Standard' }],
    [' k7qm - 29xd ', { result: 'valid' }],
    [USED.code, { result: 'already_used', checkedInAt: USED.checkedInAt }],
    [CANCELLED.code, { result: 'cancelled' }],
    ['https://example.com', { result: 'not_listed' }],
    ['', { result: 'not_listed' }],
  ])('the text %p gets the verdict %j', async (text, expected) => {
    const { scanCode } = setUpScanner({ isOnline: false });
    expect(await scanCode(text)).toMatchObject({ ...expected, offline: true });
  });

  test('a ticket admitted by its code is already used by its reference after a restart', async () => {
    const { scanCode, storage } = setUpScanner({ isOnline: false });
    const { checkedInAt } = await scanCode(VALID.code);
    const restarted = setUpScanner({ isOnline: false, storage: { ...storage } });
    expect(await restarted.scanCode(VALID.reference)).toMatchObject({ result: 'already_used', checkedInAt });
  });

  test('a ticket admitted online since the list was saved is already used', async () => {
    const { scanCode, post } = setUpScanner({ isOnline: true });
    post.mockResolvedValue({ result: 'valid', checkedInAt: new Date().toISOString() });
    await scanCode(VALID.code);
    onlineManager.setOnline(false);
    expect((await scanCode(VALID.code)).result).toBe('already_used');
  });

  test('a scan is timed by the server’s clock, not the phone’s', async () => {
    const { scanCode } = setUpScanner({ isOnline: false, list: { ...LIST, clockOffsetMs: HOUR } });
    expect(Date.parse((await scanCode(VALID.code)).checkedInAt)).toBe(Date.now() + HOUR);
  });

  test('undoing a waiting scan removes it from the queue', async () => {
    const { scanCode, undoCheckIn, scanLog } = setUpScanner({ isOnline: false });
    await scanCode(VALID.code);
    await undoCheckIn(VALID.code);
    expect(await scanLog.readScans()).toEqual([]);
  });

  test('a scan with no saved list rejects', async () => {
    const { scanCode, post } = setUpScanner({ isOnline: false, list: null });
    post.mockRejectedValue(unreachable());
    await expect(scanCode(VALID.code)).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('online', () => {
  test('a request that hangs gives way to the saved list within 2 s', async () => {
    const { scanCode, post } = setUpScanner({ isOnline: true });
    post.mockReturnValue(new Promise(() => {}));
    const onVerdict = jest.fn();
    scanCode(VALID.code).then(onVerdict);
    await jest.advanceTimersByTimeAsync(1999);
    expect(onVerdict).toHaveBeenCalledWith(expect.objectContaining({ result: 'valid', offline: true }));
  });

  test('a scan whose request failed is queued under the same scanId', async () => {
    const { scanCode, post, scanLog } = setUpScanner({ isOnline: true });
    post.mockRejectedValue(new ApiError(503, { code: 'unavailable' }));
    await scanCode(VALID.code);
    const [, requestBody] = post.mock.lastCall;
    expect(await scanLog.readScans()).toMatchObject([requestBody]);
  });

  test('a retry of an unlisted code whose request failed reuses its scanId', async () => {
    const { scanCode, post } = setUpScanner({ isOnline: true });
    post.mockRejectedValue(unreachable());
    await scanCode('new.code');
    await scanCode('new.code');
    expect(post.mock.calls[1]).toEqual(post.mock.calls[0]);
  });

  test('a ticket whose scan is still waiting is already used', async () => {
    const { scanCode, post } = setUpScanner({ isOnline: false });
    await scanCode(VALID.code);
    onlineManager.setOnline(true);
    post.mockResolvedValue({ result: 'valid' });
    expect((await scanCode(VALID.code)).result).toBe('already_used');
  });

  test('undoing a waiting scan syncs it first, so that a later sync cannot reverse the undo', async () => {
    const { scanCode, undoCheckIn, post } = setUpScanner({ isOnline: false });
    await scanCode(VALID.code);
    onlineManager.setOnline(true);
    post.mockResolvedValue({ items: [] });
    await undoCheckIn(VALID.code);
    expect(post.mock.calls.map(([path]) => path.split('/').at(-1))).toEqual(['sync', 'undo']);
  });

  test('a 403 rejects, with no fallback to the saved list', async () => {
    const { scanCode, post } = setUpScanner({ isOnline: true });
    post.mockRejectedValue(new ApiError(403, { code: 'not_door_staff' }));
    await expect(scanCode(VALID.code)).rejects.toMatchObject({ status: 403 });
  });
});
