import { LIMITS } from '@pinfolk/common/limits';
import { DAY } from '@pinfolk/common/time';
import { createDoorList } from '../../../../test/app/doorFixtures';
import { createMemoryStorage } from '../../../../test/app/memoryStores';
import { ApiError, unreachable } from '../../apiError';
import { loadDoorList } from '../listStore';
import { getScanLog } from '../scanLog';
import { refreshDoorList, syncWaitingScans } from '../sync';

const TICKETS = Array.from({ length: 40 }, (_, index) => ({ code: `code${index}`, reference: `reference${index}` }));
const NOT_STAFF = new ApiError(403, { code: 'not_door_staff' });

const createScan = (scanId, overrides) => ({ eventId: 'event', scanId, code: 'code', codeHash: 'a1', ...overrides });

async function createStorageWithScans(scans) {
  const storage = createMemoryStorage();
  for (const scan of scans) await getScanLog(storage).addScan(scan);
  return storage;
}

const acceptScans = async (path, { scans }) => ({ items: scans.map(() => ({ conflict: false })) });

describe('syncWaitingScans', () => {
  test('sends at most LIMITS.scansPerSync scans a request', async () => {
    const scans = Array.from({ length: LIMITS.scansPerSync + 1 }, (_, index) => createScan(index));
    const post = jest.fn(acceptScans);
    await syncWaitingScans({ post }, await createStorageWithScans(scans));
    expect(post.mock.calls.map(([, body]) => body.scans.length)).toEqual([LIMITS.scansPerSync, 1]);
  });

  test('keeps the scans when the request fails', async () => {
    const storage = await createStorageWithScans([createScan(1)]);
    await expect(syncWaitingScans({ post: () => Promise.reject(unreachable()) }, storage)).rejects.toThrow();
    expect(getScanLog(storage).countWaiting()).toBe(1);
  });

  test('continues with other events after access to one is lost', async () => {
    const storage = await createStorageWithScans([createScan(1, { eventId: 'revoked' }), createScan(2)]);
    const post = jest.fn(acceptScans).mockRejectedValueOnce(NOT_STAFF);
    expect(await syncWaitingScans({ post }, storage)).toMatchObject({ syncedCount: 1, rejectedCount: 1 });
  });
});

describe('refreshDoorList', () => {
  const refreshList = (storage, get, eventId = 'event') =>
    refreshDoorList({ get }, storage, eventId, { onDownload: jest.fn() });
  const list = createDoorList('event', TICKETS);

  test('saves every row', async () => {
    const storage = createMemoryStorage();
    await refreshList(storage, async () => list);
    expect(new Set((await loadDoorList(storage, 'event')).rows)).toEqual(new Set(list.rows));
  });

  test('removes only the scans that were synced before the download began', async () => {
    const storage = await createStorageWithScans([createScan('waiting'), createScan('before', { code: undefined })]);
    await refreshList(storage, async () => {
      await getScanLog(storage).addScan(createScan('during', { code: undefined }));
      return list;
    });
    expect((await getScanLog(storage).readScans()).map((scan) => scan.scanId)).toEqual(['waiting', 'during']);
  });

  test('deletes the saved list when access is lost', async () => {
    const storage = createMemoryStorage();
    await refreshList(storage, async () => list);
    await expect(refreshList(storage, () => Promise.reject(NOT_STAFF))).rejects.toBe(NOT_STAFF);
    expect(await loadDoorList(storage, 'event')).toBeNull();
  });

  test('deletes the list of an event that ended more than a day ago', async () => {
    const storage = createMemoryStorage();
    const endAt = new Date(Date.now() - 2 * DAY).toISOString();
    await refreshList(storage, async () => createDoorList('ended', TICKETS, { endAt }), 'ended');
    await refreshList(storage, async () => list);
    expect((await storage.getAllKeys()).filter((key) => key.includes('ended'))).toEqual([]);
  });
});
