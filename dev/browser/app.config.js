const describeApp = require('@pinfolk/app/describeApp');

const app = describeApp({ apiUrl: 'http://localhost', assets: '../../app/assets' });

module.exports = { ...app, platforms: ['web'], plugins: [], web: { favicon: app.icon } };
