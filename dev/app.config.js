// Expo compiles only the config file that it loads, so the root's TypeScript config needs a loader.
const { createAppConfig } = require('tsx/cjs/api').require('../app.config.ts', __filename);

module.exports = {
  ...createAppConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: process.env.PORT ?? '3000' },
};
