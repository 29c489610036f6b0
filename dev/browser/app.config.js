module.exports = {
  name: 'Plotling',
  slug: 'plotling',
  scheme: 'plotling',
  platforms: ['web'],
  web: { output: 'single', favicon: '../../apps/mobile/assets/spots/seedling.png' },
  extra: { apiUrl: process.env.PUBLIC_URL ?? 'http://localhost:4000' },
};
