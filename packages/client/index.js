// The phone app's entry point.
const { AppRegistry } = require('react-native');

const { name } = require('./app.json');
const { startCrashReports } = require('./src/lib/crashReports');

// Before the app's modules load, so that an error in one of them is reported.
startCrashReports();
const { App } = require('./src/app/App');

AppRegistry.registerComponent(name, () => App);
