import { readCode } from '../support/server.js';
import { expect, test } from './support/fixtures.js';

test('a newcomer signs up by email, past a typo and a wrong code, and stays signed in', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await expect(phone.getByRole('tab', { name: 'Phone' })).toBeVisible();
  await phone.inspect('sign-in');

  await phone.field('Email address').fill('sam@example');
  await phone.button('Send code').click();
  await expect(phone.getByRole('alert')).toHaveText(/Enter an email address/);
  await phone.field('Email address').fill('Sam@Example.com ');
  await phone.button('Send code').click();

  await expect(phone.heading('Check your email')).toBeVisible();
  const code = await readCode(server.url, 'sam@example.com');
  await phone.field('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.getByRole('alert')).toHaveText(/That code is wrong/);
  await phone.inspect('sign-in-wrong-code');
  await phone.field('6-digit code').fill(code);

  await expect(phone.heading('Profile and Privacy')).toBeVisible();
  await phone.inspect('profile-new');
  await phone.reload();
  await phone.openTab('Me');
  await expect(phone.text('You are hidden from the map')).toBeVisible();
});

test('a member signs in with a phone number typed without its country code', async ({ server, openPhone }) => {
  const phone = await openPhone(undefined, { context: { locale: 'en-GB' } });
  await phone.getByRole('tab', { name: 'Phone' }).click();
  await phone.field('Phone number').fill('020 7946 0018');
  await phone.button('Send code').click();

  await expect(phone.text('We sent a code to +442079460018')).toBeVisible();
  await phone.field('6-digit code').fill(await readCode(server.url, '+442079460018'));
  await expect(phone.heading('Profile and Privacy')).toBeVisible();
});

test('an expired token is renewed unseen, and an ended session returns to sign-in', async ({ server, openPhone }) => {
  const member = await server.signUp();
  await server.ctx.db.rows('update token_pairs set access_expires_at = now()');
  const phone = await openPhone(member);
  await phone.openTab('Me');
  await expect(phone.text(member.handle)).toBeVisible();

  await server.guest.post('/auth/sign-out', { refreshToken: member.refreshToken });
  await expect(phone.field('Email address')).toBeVisible();
});
