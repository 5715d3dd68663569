/** Sets the DateTimeField named `label` to `value`: `2027-03-20T19:00`, or `2027-03-20` for a date-only field. */
export async function pickDate(phone, label, value) {
  await phone.getByRole('button', { name: `${label}: ` }).click();
  await phone.getByLabel(`Choose: ${label}`).fill(value);
  await phone.button('Done').click();
}
