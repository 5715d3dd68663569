import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assert as assertProperty, constantFrom, integer, property, string } from 'fast-check';
import { CURRENCIES, formatMoney, MAX_PRICE_MINOR, parsePrice, toDecimal } from '../money.js';

const anyCurrency = constantFrom(...Object.keys(CURRENCIES));
const anyPriceMinor = integer({ min: 0, max: MAX_PRICE_MINOR });
const checkProperty = (...args) => assertProperty(property(...args), { seed: 11, numRuns: 1000 });

const VALID_PRICES = [
  ['19.99', 'USD', 1999],
  ['19,99', 'EUR', 1999],
  [' $10 ', 'USD', 1000],
  ['.5', 'USD', 50],
  ['€1.250,00', 'EUR', 125_000],
  ['1\u202F250,5 EUR', 'EUR', 125_050],
  ['1,250', 'JPY', 1250],
  ['￥１２５０', 'JPY', 1250],
  ['99.00', 'TWD', 99],
  ['Free', 'GBP', 0],
];
for (const [input, currency, priceMinor] of VALID_PRICES) {
  test(`parsePrice reads "${input}" in ${currency} as ${priceMinor}`, () => {
    assert.deepEqual(parsePrice(input, currency), { priceMinor });
  });
}

const INVALID_PRICES = [
  ['99.50', 'TWD', /whole amounts only in TWD/],
  ['1.250', 'USD', /thousands or decimals/],
  ['0.125', 'USD', /at most 2 decimals/],
  ['£5', 'USD', /Enter a price in USD/],
  ['-5', 'USD', /Enter a price/],
  ['1e3', 'USD', /Enter a price/],
  ['', 'USD', /Enter a price/],
  ['1000000.01', 'USD', /at most 1000000.00/],
];
for (const [input, currency, expectedError] of INVALID_PRICES) {
  test(`parsePrice rejects "${input}" in ${currency}`, () => {
    assert.match(parsePrice(input, currency).error, expectedError);
  });
}

test('parsePrice does not join the digits on either side of a currency symbol', () => {
  assert.match(parsePrice('12€50', 'EUR').error, /Enter a price in EUR/);
});

test('three tickets at 19.99 total 59.97', () => {
  const totalMinor = parsePrice('19.99', 'USD').priceMinor * 3;
  assert.deepEqual([toDecimal(totalMinor, 'USD'), formatMoney(totalMinor, 'USD', 'en-US')], ['59.97', '$59.97']);
});

test('toDecimal writes no decimals for JPY', () => {
  assert.equal(toDecimal(2 * 1250, 'JPY'), '2500');
});

test('parsePrice inverts toDecimal', () => {
  checkProperty(anyPriceMinor, anyCurrency, (priceMinor, currency) => {
    assert.deepEqual(parsePrice(toDecimal(priceMinor, currency), currency), { priceMinor });
  });
});

test('parsePrice reads the grouping and decimal marks of common locales', () => {
  const anyLocale = constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE');
  checkProperty(anyPriceMinor, anyLocale, (priceMinor, locale) => {
    assert.deepEqual(parsePrice(formatMoney(priceMinor, 'EUR', locale), 'EUR'), { priceMinor });
  });
});

test('formatMoney shows the digits that PayPal is sent, up to the revenue of the largest event', () => {
  checkProperty(anyPriceMinor, integer({ min: 1, max: 100_000 }), anyCurrency, (priceMinor, quantity, currency) => {
    const totalMinor = priceMinor * quantity;
    assert.equal(formatMoney(totalMinor, currency, 'en-US').replace(/[^\d.]/g, ''), toDecimal(totalMinor, currency));
  });
});

test('parsePrice returns an error or a price in range for any input', () => {
  const anyInput = string({ unit: constantFrom(..."0123456789.,' $-e") });
  checkProperty(anyInput, anyCurrency, (input, currency) => {
    const { priceMinor, error } = parsePrice(input, currency);
    assert.ok(error || (Number.isInteger(priceMinor) && priceMinor >= 0 && priceMinor <= MAX_PRICE_MINOR));
  });
});
