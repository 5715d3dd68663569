/** In the open place picker, searches for `searchText` and selects the first result whose label contains `name`. */
export async function pickPlace(phone, searchText, name = searchText) {
  await phone.getByRole('searchbox', { name: 'Search a town or venue' }).fill(searchText);
  await phone
    .getByRole('group', { name: `Matches for ${searchText}` })
    .getByRole('button', { name })
    .first()
    .click();
}
