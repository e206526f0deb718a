module.exports = {
  dependencies: {
    // The library's Android module does not compile, and only the iOS adapter imports the library.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
