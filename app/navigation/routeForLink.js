import { getStateFromPath } from '@react-navigation/native';

/**
 * The screen that `pinfolk://e/123` or `https://host/e/123` names, if any.
 * @param {import('./ScreenStack').ScreenEntry[]} screens
 */
export function routeForLink(url, screens) {
  const paths = Object.fromEntries(screens.filter(({ path }) => path).map(({ name, path }) => [name, path]));
  // Our paths are made of these characters alone, so a query, or a full stop that a mail added, is left off.
  const [, path] = /^(?:https?:\/\/[^/]+|pinfolk:\/)([\w/-]*)/i.exec(url) ?? [];
  return path && getStateFromPath(path, { screens: paths })?.routes.find(({ name }) => Object.hasOwn(paths, name));
}
