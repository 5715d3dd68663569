const describeApp = require('./describeApp');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// Tokens and messages must never travel in clear. The dev entries, which use plain http, have configs of their own.
if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https address of your Pinfolk server.');
}

module.exports = describeApp({ apiUrl, assets: './assets' });
