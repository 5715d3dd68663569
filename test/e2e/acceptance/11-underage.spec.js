import { getBirthDate } from '../../support/dating.js';
import { pickDate } from '../support/dates.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 11: a 17-year-old is refused in dating setup', async ({ server, openPhone }) => {
  const minor = await server.signUp();
  const phone = await openPhone(minor);
  await phone.openTab('Dating');
  await phone.button('Set up dating').click();

  await phone.field('First name or nickname').fill('Sam');
  await pickDate(phone, 'Date of birth', getBirthDate(17));
  await phone.getByRole('radio', { name: 'Non-binary' }).click();
  await phone.button('Continue').click();

  await expect(phone.getByRole('alert')).toHaveText('You must be 18 or over to use dating');
  await expect(phone.text('Step 1 of 3')).toBeVisible();
  await phone.inspect('dating-setup-underage');
  await expect(minor.get('/dating/profile')).rejects.toMatchObject({ status: 404 });
});
