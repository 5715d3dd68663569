const describeApp = require('@pinfolk/app/describeApp');

const config = describeApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  assets: '../../app/assets',
});

// App links need an https host, and their entitlement cannot be signed with a free Apple account.
module.exports = { ...config, ios: { ...config.ios, associatedDomains: undefined } };
