/**
 * Column names from the command line. Each overrides the usual spellings of its field.
 * @typedef {{ name?: string, address?: string, lat?: string, lng?: string, geometry?: string }} ColumnFlags
 */

/** @typedef {Partial<Record<keyof SPELLINGS, number>>} ColumnIndexes */

const splitWords = (text) => text.split(/\s+/);

/** The usual headers of each field, as `normalizeHeader` returns them, in order of preference. */
const SPELLINGS = {
  name: splitWords(`venuename name venue placename sitename facilityname businessname locationname poiname nameen title
    label nom nome nombre naam navn namn nazwa bezeichnung denominazione`),
  address: splitWords(`address fulladdress addrfull streetaddress address1 addressline1 addr adresse adres anschrift
    direccion indirizzo endereco addrstreet street streetname strasse straße`),
  houseNumber: splitWords('addrhousenumber housenumber streetnumber hausnummer'),
  town: splitWords('city town addrcity municipality locality plzort ort stadt ville commune comune ciudad'),
  lat: splitWords('latitude lat latitud latitudine breitengrad decimallatitude geolat gpslat ycoord pointy y'),
  lng: splitWords(`longitude lng lon long longitud longitudine langengrad laengengrad decimallongitude geolon geolng
    gpslon xcoord pointx x`),
  // Only a flag selects this column, because a header such as "location" does not say what format it holds.
  geometry: [],
};

const FIELD_LABELS = { name: 'name', lat: 'latitude', lng: 'longitude' };
const MAX_LISTED_HEADERS = 60;
const MAX_LISTED_HEADER_LENGTH = 60;

const FLAG_HELP = `Name the columns with flags:
  npm run admin -- import-venues FILE --name COLUMN --lat COLUMN --lng COLUMN [--address COLUMN]
If one column holds the position, as GeoJSON, WKT or "latitude, longitude":
  npm run admin -- import-venues FILE --name COLUMN --geometry COLUMN`;

/** Removes case, accents, spaces and punctuation: "addr:Street" becomes "addrstreet". */
const normalizeHeader = (header) =>
  header
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Removes a unit or datum: "Latitude (deg)" and "LAT_WGS84" become "Latitude " and "LAT_". */
const removeUnit = (header) => header.replace(/\([^()]*\)|wgs.?84/gi, '');

function findFlaggedColumn(headers, flag) {
  if (headers.includes(flag)) return headers.indexOf(flag);
  return headers.map(normalizeHeader).indexOf(normalizeHeader(flag));
}

/**
 * Returns the index in `headers` of each field that has a column.
 * @param {string[]} headers
 * @param {ColumnFlags} flags
 * @returns {ColumnIndexes}
 */
export function findColumns(headers, flags) {
  const normalizedHeaders = headers.map((header) => normalizeHeader(removeUnit(header)));
  const columns = {};
  for (const [field, spellings] of Object.entries(SPELLINGS)) {
    const index = flags[field]
      ? findFlaggedColumn(headers, flags[field])
      : normalizedHeaders.indexOf(spellings.find((spelling) => normalizedHeaders.includes(spelling)));
    if (index >= 0) columns[field] = index;
  }
  return columns;
}

/** Returns the values in `cells` by field name. */
export function pickFields(cells, columns) {
  const fields = {};
  for (const field in columns) fields[field] = cells[columns[field]];
  return fields;
}

function formatHeaders(headers) {
  const listed = headers.slice(0, MAX_LISTED_HEADERS);
  return listed.map((header) => JSON.stringify(header.slice(0, MAX_LISTED_HEADER_LENGTH))).join(', ') || 'none';
}

/** Throws unless `headers` has a column for each of `requiredFields` and for each flag. */
export function assertColumns(headers, flags, requiredFields) {
  const columns = findColumns(headers, flags);
  const missingFields = [...new Set([...requiredFields, ...Object.keys(flags)])].filter((field) => !(field in columns));
  if (missingFields.length === 0) return;

  const labels = missingFields.map((field) =>
    field in flags ? `"${flags[field]}" (--${field})` : FIELD_LABELS[field],
  );
  throw new Error(`Columns missing: ${labels.join(', ')}.\nColumns found: ${formatHeaders(headers)}.\n${FLAG_HELP}`);
}
