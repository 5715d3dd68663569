const currency = (name, symbol, decimals = 2) => ({ name, symbol, decimals });

/** The currencies that PayPal takes from anywhere, with PayPal's decimals, which are not always ISO's. */
export const CURRENCIES = {
  AUD: currency('Australian dollar', '$'),
  CAD: currency('Canadian dollar', '$'),
  CHF: currency('Swiss franc', 'Fr.'),
  CZK: currency('Czech koruna', 'Kč'),
  DKK: currency('Danish krone', 'kr'),
  EUR: currency('Euro', '€'),
  GBP: currency('Pound sterling', '£'),
  HKD: currency('Hong Kong dollar', '$'),
  HUF: currency('Hungarian forint', 'Ft', 0),
  ILS: currency('Israeli new shekel', '₪'),
  JPY: currency('Japanese yen', '¥', 0),
  MXN: currency('Mexican peso', '$'),
  NOK: currency('Norwegian krone', 'kr'),
  NZD: currency('New Zealand dollar', '$'),
  PHP: currency('Philippine peso', '₱'),
  PLN: currency('Polish złoty', 'zł'),
  SEK: currency('Swedish krona', 'kr'),
  SGD: currency('Singapore dollar', '$'),
  THB: currency('Thai baht', '฿'),
  TWD: currency('New Taiwan dollar', '$', 0),
  USD: currency('US dollar', '$'),
};

export const DEFAULT_CURRENCY = 'USD';

/** A full order at this price still fits a 32-bit column. */
export const MAX_PRICE_MINOR = 100_000_000;

/** An amount as PayPal writes it: `19.99`, or `2500` in a currency with no decimals. */
export function toDecimal(minor, code) {
  const { decimals } = CURRENCIES[code];
  const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return minor < 0 ? `-${unsigned}` : unsigned;
}

// Making a formatter costs far more than using one.
const formatters = {};

/** An amount for people to read. With no `locale`, it follows the device's. */
export function formatMoney(minor, code, locale) {
  const { decimals } = CURRENCIES[code];
  const formatter = (formatters[`${code} ${locale}`] ??= new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: code,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }));
  return formatter.format(minor / 10 ** decimals);
}

// Each captures the whole part, then the fraction.
const NOTATIONS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^(?=.?\d)(\d*)(?:[.,](\d*))?$/,
];

// Where a currency has decimals, `1.250` may be a thousand and more, or 1.25 with a slip of the thumb.
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a price as people type it (`19.99`, `19,99`, `€1.250,00`), with no floating point on the way.
 * @returns {{ minor: number, problem?: undefined } | { problem: string }}
 */
export function parsePrice(typed, code) {
  const { symbol, decimals } = CURRENCIES[code];
  const figures = typed.normalize('NFKC').toUpperCase().replace(code, '').replace(symbol.toUpperCase(), '').trim();
  const match = NOTATIONS.map((notation) => notation.exec(figures)).find(Boolean);
  if (!match) return { problem: `Enter a price in ${code}, such as ${toDecimal(1250, code)}` };

  const whole = match[1].replace(/\D/g, '');
  const fraction = match[2] ?? '';
  if (decimals > 0 && THOUSANDS_OR_DECIMALS.test(figures)) {
    return { problem: `That could be thousands or decimals. Enter ${whole}, or use ${decimals} decimals.` };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return {
      problem: decimals > 0 ? `Use at most ${decimals} decimals` : `PayPal takes whole amounts only in ${code}`,
    };
  }

  const minor = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return minor > MAX_PRICE_MINOR ? { problem: `Enter at most ${toDecimal(MAX_PRICE_MINOR, code)}` } : { minor };
}
