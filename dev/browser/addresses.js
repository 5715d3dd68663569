const query = new URLSearchParams(window.location.search);

/** The dev server. An exported page is served by it. */
export const devUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

/** `?api=` sends the app's own traffic another way, such as through a proxy that a test can cut. */
export const apiUrl = query.get('api') ?? devUrl;

/** `?phone=2` is another phone, with storage and a position of its own. */
export const phoneNumber = Number(query.get('phone') ?? 1);

/** `?link=pinfolk://e/…` starts the app as that link would. */
export const launchLink = query.get('link');

/** Whether this page is inside a phone frame, whose parent has the dev panel. */
export const isFramed = query.has('framed');

/** `?streets=off` skips the WebGL street layer, which takes seconds to render in software. */
export const showsStreets = query.get('streets') !== 'off';

export const framedPhoneUrl = (phone) => `?${new URLSearchParams({ ...Object.fromEntries(query), phone, framed: '' })}`;
