// The development build is compiled from the root app.config.ts. This project only serves its JavaScript.
module.exports = { name: 'Turfprint', slug: 'turfprint', scheme: 'turfprint', platforms: ['ios', 'android'] };
