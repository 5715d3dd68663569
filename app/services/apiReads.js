/** Returns the items of every page of the `{ items, next }` list at `path`. */
export async function fetchAllPages(api, path, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, { ...params, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** Returns the resource at `path`, or null when the server responds with 404. */
export async function fetchOptional(api, path) {
  try {
    return await api.get(path);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}
