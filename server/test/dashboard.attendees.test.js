import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatReference } from '@pinfolk/common/ticketReference';
import Papa from 'papaparse';
import { createOfflineScan, scanCode, syncScans } from '../../test/support/door.js';
import { buyTickets } from '../../test/support/orders.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { createSale } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

/** Returns a sale with one ticket for each of `holderNames`. */
async function sellNamedTickets(holderNames) {
  const sale = await createSale(server);
  const tickets = [];
  for (const holderName of holderNames) {
    tickets.push(...(await buyTickets(sale.buyer, sale.event, { holderName })).tickets);
  }
  return { ...sale, tickets };
}

const NAMES = ['Zoë van Dijk', '测试', 'A, "B"', '=1+1', '@SUM(1)', '007'];
const namedSale = await sellNamedTickets(NAMES);
const unnamedBuyer = await server.signUp();
await buyTickets(unnamedBuyer, namedSale.event);

const largeSale = await createSale(server, { buyerCount: 6 });
await Promise.all(largeSale.buyers.map((buyer) => buyTickets(buyer, largeSale.event, { qty: 10 })));

const requestList = ({ organiser, event }, resource, query) =>
  organiser.get(`/events/${event.id}/${resource}?${new URLSearchParams(query)}`);

const listNames = async (sale, resource, query) =>
  (await requestList(sale, resource, query)).items.map((item) => item.name);

describe('the attendee list', () => {
  test('shows the name on each ticket or else its holder’s handle, newest first', async () => {
    assert.deepEqual(await listNames(namedSale, 'attendees'), [unnamedBuyer.handle, ...NAMES.toReversed()]);
  });

  test('pages through every ticket once', async () => {
    const firstPage = await requestList(largeSale, 'attendees');
    const secondPage = await requestList(largeSale, 'attendees', { cursor: firstPage.next });
    const ids = [...firstPage.items, ...secondPage.items].map((item) => item.id);
    assert.deepEqual([ids.length, new Set(ids).size, secondPage.next], [60, 60, undefined]);
  });

  test('filters by status', async () => {
    const sale = await sellNamedTickets(['Ada', 'Grace']);
    await scanCode(sale.organiser, sale.event, sale.tickets[0].code);
    assert.deepEqual(await listNames(sale, 'attendees', { status: 'checked_in' }), ['Ada']);
  });
});

for (const resource of ['attendees', 'door-guests']) {
  describe(`a search of ${resource}`, () => {
    const searchNames = (q) => listNames(namedSale, resource, { q });

    test('ignores case, accents and word order', async () => {
      assert.deepEqual(await searchNames('DIJK  zoe'), ['Zoë van Dijk']);
    });

    test('finds a ticket with no name by its holder’s handle', async () => {
      assert.deepEqual(await searchNames(unnamedBuyer.handle), [unnamedBuyer.handle]);
    });

    test('finds a ticket by the start of its reference', async () => {
      const typedReference = formatReference(namedSale.tickets[1].reference).slice(0, 7).toLowerCase();
      assert.deepEqual(await searchNames(typedReference), ['测试']);
    });

    test('treats wildcards and separators as text', async () => {
      for (const q of ['%%', '__', '\\\\', '--', '％％', 'a＼']) assert.deepEqual(await searchNames(q), [], q);
    });
  });
}

test('door-guests returns at most 20 matches, and says that there are more', async () => {
  const { items, more } = await requestList(largeSale, 'door-guests', { q: 'guest' });
  assert.deepEqual([items.length, more], [20, true]);
});

test('door-guests rejects an empty search', async () => {
  await assertInvalid(requestList(largeSale, 'door-guests', { q: ' ' }), 'q');
});

test('a scan straight after a refund returns cancelled', async () => {
  const { organiser, event, tickets } = await sellNamedTickets(['Ada']);
  const [attendee] = (await requestList({ organiser, event }, 'attendees')).items;
  await organiser.post(`/orders/${attendee.order.id}/refund`);
  assert.equal((await scanCode(organiser, event, tickets[0].code)).result, 'cancelled');
});

describe('the CSV export', () => {
  const requestCsv = ({ organiser, event }) => organiser.send('GET', `/events/${event.id}/attendees.csv`);
  const parseCsv = async (sale) =>
    Papa.parse(await (await requestCsv(sale)).text(), { header: true, skipEmptyLines: true }).data;

  test('is streamed as UTF-8 with a byte-order mark', async () => {
    const response = await requestCsv(namedSale);
    assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.equal(response.headers.get('transfer-encoding'), 'chunked');
    assert.deepEqual([...new Uint8Array(await response.arrayBuffer(), 0, 3)], [0xef, 0xbb, 0xbf]);
  });

  test('keeps every name as text, marking those that a spreadsheet would evaluate', async () => {
    const names = (await parseCsv(namedSale)).map((row) => row.Name).toReversed();
    assert.deepEqual(names, ['Zoë van Dijk', '测试', 'A, "B"', "'=1+1", "'@SUM(1)", "'007", unnamedBuyer.handle]);
  });

  test('quotes a name with a semicolon, which a spreadsheet could split into a formula', async () => {
    const response = await requestCsv(await sellNamedTickets(['a;=1+1']));
    assert.match(await response.text(), /^"a;=1\+1",/m);
  });

  test('gives a ticket’s price, status and check-in time in the event’s time zone', async () => {
    const sale = await sellNamedTickets(['Ada']);
    const scan = createOfflineScan(sale.tickets[0].code, new Date('2024-01-16T01:42:00Z'));
    await syncScans(sale.organiser, sale.event, [scan]);

    const [row] = await parseCsv(sale);
    assert.deepEqual(
      [row['Price (USD)'], row.Status, row['Checked in (America/Chicago)']],
      ['10.00', 'Checked in', '2024-01-15 19:42'],
    );
  });
});
