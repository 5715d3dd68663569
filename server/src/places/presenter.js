import lookUpTimeZone from '@photostructure/tz-lookup';

/** Only towns store a time zone. For other places it is derived from the coordinates. */
export const presentPlace = ({ kind, id, name, address, lat, lng, tz }) => ({
  id,
  kind,
  name,
  address: address ?? undefined,
  lat,
  lng,
  tz: tz ?? lookUpTimeZone(lat, lng),
});

export const presentSavedPlace = ({ id, name, lat, lng }) => presentPlace({ kind: 'saved', id, name, lat, lng });
