import { signUpGroup } from '../../support/chat.js';
import { getBubble, submitMessage } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { openFromMapList } from '../support/map.js';
import { DOWNTOWN } from '../../support/presence.js';

test('acceptance check 3: an accepted request opens a chat for both, and a message arrives live', async ({
  server,
  openPhone,
}) => {
  const bobProfile = {
    displayName: 'Bob',
    bio: 'Product designer. At the library most afternoons, happy to swap notes.',
    hereFor: 'business',
    visibility: { displayName: true, bio: true, hereFor: true },
  };
  const [alice, bob] = await signUpGroup(server, [{}, bobProfile], DOWNTOWN);
  const [alicePhone, bobPhone] = await Promise.all([openPhone(alice), openPhone(bob)]);

  await openFromMapList(alicePhone, 'Bob');
  await alicePhone.field('Note').fill('Are you in the statistics lecture too?');
  await alicePhone.inspect('person-sheet');
  await alicePhone.button('Send chat request').click();
  await expect(alicePhone.button('Cancel request')).toBeVisible();

  await bobPhone.openTab('Chats, 1 new');
  await bobPhone.getByRole('tab', { name: 'Requests' }).click();
  await expect(bobPhone.text('Are you in the statistics lecture too?')).toBeVisible();
  await bobPhone.button('Accept').click();
  await expect(bobPhone.heading(alice.handle)).toBeVisible();
  await expect(bobPhone.field('Message')).toBeVisible();

  // An open thread never polls, so only the socket can deliver this. bench/suites/chat.js measures the latency.
  await alicePhone.button('Open chat').click();
  await submitMessage(alicePhone, 'Third row, green jacket.');
  await expect(getBubble(bobPhone, 'Third row, green jacket.')).toBeInViewport();
  await expect(alicePhone.text(/· Read$/)).toBeVisible();
  await alicePhone.inspect('chat');
});
