const describeApp = require('@pinfolk/app/describeApp');

module.exports = describeApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  assets: '../../app/assets',
});
