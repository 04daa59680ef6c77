// Memoising makes a screen half as large again, and these are seldom redrawn.
const QUIET_SCREENS = [
  /\/screens\/Auth\//,
  /\/screens\/App\/(Account|Admin|Clients|Employees|Files|Joining|More|Rfps)\//,
  /\/screens\/App\/(Notifications|Reporting|Signatures|Sites|Supplies)\/\w+Screen\.jsx$/,
];

const isMemoised = (file) => !QUIET_SCREENS.some((quiet) => quiet.test(file.replaceAll('\\', '/')));

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { sources: isMemoised } }]],
  // Paper's own plugin leaves out the components that the app does not use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
