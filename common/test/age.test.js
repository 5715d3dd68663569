import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAge, getAgeError } from '../age.js';

test('calculateAge increments on the birthday', () => {
  assert.equal(calculateAge('2009-03-10', '2027-03-09'), 17);
  assert.equal(calculateAge('2009-03-10', '2027-03-10'), 18);
});

test('calculateAge moves a 29 February birthday to 1 March in a common year', () => {
  assert.equal(calculateAge('2008-02-29', '2026-02-28'), 17);
  assert.equal(calculateAge('2008-02-29', '2026-03-01'), 18);
});

test('getAgeError accepts 18 and rejects 17', () => {
  assert.equal(getAgeError(18), undefined);
  assert.match(getAgeError(17), /18 or over/);
});

test('getAgeError reports an impossible age as a mistyped year', () => {
  assert.match(getAgeError(-1), /Check the year/);
  assert.match(getAgeError(121), /Check the year/);
});
