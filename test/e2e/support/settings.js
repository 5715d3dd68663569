import { readCode } from '../../support/server.js';

/** Taps the row whose title starts with `title`. */
export const tapRow = (phone, title) => phone.button(new RegExp(`^${title}`)).click();

export async function openSettings(phone) {
  await phone.openTab('Me');
  await tapRow(phone, 'Settings');
}

/** Signs in from the sign-in screen with the code sent to `email`. */
export async function signInByEmail(phone, server, email) {
  await phone.field('Email address').fill(email);
  await phone.button('Send code').click();
  await phone.heading('Check your email').waitFor();
  await phone.field('6-digit code').fill(await readCode(server.url, email));
}
