module.exports = {
  name: 'Rondo Dev',
  slug: 'rondo',
  scheme: 'rondo',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};
