import assert from 'node:assert/strict';
import { test } from 'node:test';
import { socialLinkUrl } from '../socialLinks.js';

test('a name, an @name and a pasted address all become a profile link', () => {
  for (const [platform, typed, url] of [
    ['instagram', '@ada.l', 'https://www.instagram.com/ada.l'],
    ['instagram', 'ada.l', 'https://www.instagram.com/ada.l'],
    ['instagram', 'HTTP://Instagram.com/ada/', 'https://instagram.com/ada/'],
    ['tiktok', '@ada', 'https://www.tiktok.com/@ada'],
    ['youtube', 'youtube.com/@ada', 'https://youtube.com/@ada'],
    ['x', 'twitter.com/ada', 'https://twitter.com/ada'],
    ['linkedin', 'zoë-l', 'https://www.linkedin.com/in/zo%C3%AB-l'],
    ['website', 'example.com', 'https://example.com/'],
  ]) {
    assert.equal(socialLinkUrl(platform, typed), url);
  }
});

test('a link to another host or scheme is refused', () => {
  for (const [platform, typed] of [
    ['instagram', 'https://example.com/ada'],
    ['instagram', 'https://instagram.com.example.com/ada'],
    ['instagram', 'https://notinstagram.com/ada'],
    ['instagram', 'https://instagram.com@example.com'],
    ['website', 'javascript:alert(1)'],
    ['website', 'ftp://example.com'],
    ['website', 'mailto:ada@example.com'],
    ['website', 'not an address'],
  ]) {
    assert.equal(socialLinkUrl(platform, typed), null, typed);
  }
});
