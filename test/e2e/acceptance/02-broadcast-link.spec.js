import { moveBy } from '@pinfolk/common/geo';
import { DOWNTOWN, signUpNearby } from '../../support/presence.js';
import { expect, test } from '../support/fixtures.js';
import { getPin } from '../support/map.js';

test('acceptance check 2: a broadcast Instagram link shows to a member within 1 km', async ({ server, openPhone }) => {
  const links = [{ platform: 'instagram', url: '@ada', visible: true }];
  const memberA = await server.signUp({ onMap: true, links });
  const memberB = await signUpNearby(server);

  const phoneA = await openPhone(memberA, { position: moveBy(DOWNTOWN, 0.6, 0) });
  await expect(getPin(phoneA, memberB.handle)).toBeVisible();
  await phoneA.button('Visible').click();
  await phoneA.toggle('Broadcast links').click();
  await phoneA.button('For 8 hours').click();
  await expect(phoneA.toggle('Broadcast links')).toContainText('8 h left');
  await phoneA.inspect('map-being-seen');

  const phoneB = await openPhone(memberB);
  await phoneB.context().route('https://www.instagram.com/**', (route) => route.fulfill({ body: 'Instagram' }));
  await getPin(phoneB, memberA.handle).click();
  const externalPage = phoneB.context().waitForEvent('page');
  await phoneB.getByRole('dialog').getByRole('link', { name: 'Instagram' }).click();
  await expect(await externalPage).toHaveURL('https://www.instagram.com/ada');
});
