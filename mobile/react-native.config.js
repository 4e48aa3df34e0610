module.exports = {
  dependencies: {
    // On iOS, 5.0.13 registers a module provider that it does not implement,
    // which stops the app at launch. Each platform links only its own picker.
    'react-native-date-picker': { platforms: { ios: null } },
    '@react-native-community/datetimepicker': { platforms: { android: null } },
  },
};
