const defineCurrency = (name, symbol, decimals = 2) => ({ name, symbol, decimals });

/** The currencies that PayPal accepts in every country, with PayPal's decimals, which differ from ISO 4217's. */
export const CURRENCIES = {
  AUD: defineCurrency('Australian dollar', '$'),
  CAD: defineCurrency('Canadian dollar', '$'),
  CHF: defineCurrency('Swiss franc', 'Fr.'),
  CZK: defineCurrency('Czech koruna', 'Kč'),
  DKK: defineCurrency('Danish krone', 'kr'),
  EUR: defineCurrency('Euro', '€'),
  GBP: defineCurrency('Pound sterling', '£'),
  HKD: defineCurrency('Hong Kong dollar', '$'),
  HUF: defineCurrency('Hungarian forint', 'Ft', 0),
  ILS: defineCurrency('Israeli new shekel', '₪'),
  JPY: defineCurrency('Japanese yen', '¥', 0),
  MXN: defineCurrency('Mexican peso', '$'),
  NOK: defineCurrency('Norwegian krone', 'kr'),
  NZD: defineCurrency('New Zealand dollar', '$'),
  PHP: defineCurrency('Philippine peso', '₱'),
  PLN: defineCurrency('Polish złoty', 'zł'),
  SEK: defineCurrency('Swedish krona', 'kr'),
  SGD: defineCurrency('Singapore dollar', '$'),
  THB: defineCurrency('Thai baht', '฿'),
  TWD: defineCurrency('New Taiwan dollar', '$', 0),
  USD: defineCurrency('US dollar', '$'),
};

export const DEFAULT_CURRENCY = 'USD';

/** The total of a full order at this price still fits a 32-bit column. */
export const MAX_PRICE_MINOR = 100_000_000;

/** Returns `amountMinor` in PayPal's notation: `19.99`, or `2500` in a currency with no decimals. */
export function toDecimal(amountMinor, currency) {
  const { decimals } = CURRENCIES[currency];
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return amountMinor < 0 ? `-${unsigned}` : unsigned;
}

// Constructing an Intl.NumberFormat costs far more than calling one.
const formatters = new Map();

/** Returns `amountMinor` for display, such as "$19.99". `locale` defaults to the device's. */
export function formatMoney(amountMinor, currency, locale) {
  const { decimals } = CURRENCIES[currency];
  const cacheKey = `${currency} ${locale}`;
  if (!formatters.has(cacheKey)) {
    const options = { style: 'currency', currency, minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formatters.set(cacheKey, new Intl.NumberFormat(locale, options));
  }
  return formatters.get(cacheKey).format(amountMinor / 10 ** decimals);
}

/** Like `formatMoney`, but returns "Free" when `priceMinor` is 0. */
export const formatPrice = (priceMinor, currency, locale) =>
  priceMinor === 0 ? 'Free' : formatMoney(priceMinor, currency, locale);

// Each pattern captures the integer part, then the fraction.
const NOTATIONS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,250.00
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.250,00
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 250,00 and 1'250.00
  /^(?=.?\d)(\d*)(?:[.,](\d*))?$/, // 1250, 19.99, 19,99 and .50
];

// In a currency with decimals, `1.250` could mean 1250 or 1.25.
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Removes each of `affixes` from either end of `text`. One in the middle stays, so `12€50` is not read as 1250. */
function stripAffixes(text, affixes) {
  let rest = text.trim();
  for (const affix of affixes) {
    if (rest.startsWith(affix)) rest = rest.slice(affix.length).trim();
    if (rest.endsWith(affix)) rest = rest.slice(0, -affix.length).trim();
  }
  return rest;
}

/**
 * Parses a typed price (`19.99`, `19,99`, `€1.250,00`) into minor units, without floating-point arithmetic.
 * @returns {{ priceMinor: number } | { error: string }} `error` is a message for the member.
 */
export function parsePrice(input, currency) {
  const { symbol, decimals } = CURRENCIES[currency];
  const number = stripAffixes(input.normalize('NFKC').toUpperCase(), [currency, symbol.toUpperCase()]);
  if (number === 'FREE') return { priceMinor: 0 };
  const match = NOTATIONS.map((notation) => notation.exec(number)).find(Boolean);
  if (!match) return { error: `Enter a price in ${currency}, such as ${toDecimal(1250, currency)}, or 0 for free` };

  const integerDigits = match[1].replace(/\D/g, '');
  const fractionDigits = match[2] ?? '';
  if (decimals > 0 && AMBIGUOUS_SEPARATOR.test(number)) {
    return { error: `That could be thousands or decimals. Enter ${integerDigits}, or use ${decimals} decimals.` };
  }
  if (/[1-9]/.test(fractionDigits.slice(decimals))) {
    return {
      error: decimals > 0 ? `Use at most ${decimals} decimals` : `PayPal takes whole amounts only in ${currency}`,
    };
  }

  const priceMinor = Number(integerDigits + fractionDigits.slice(0, decimals).padEnd(decimals, '0'));
  if (priceMinor > MAX_PRICE_MINOR) return { error: `Enter at most ${toDecimal(MAX_PRICE_MINOR, currency)}` };
  return { priceMinor };
}
