module.exports = {
  name: 'Turfprint',
  slug: 'turfprint-dev',
  scheme: 'turfprint',
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
