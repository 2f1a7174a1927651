/* eslint-env jest */
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// bottom-sheet logs these whenever it mounts under Jest, burying real warnings.
const SHEET_NOISE =
  /scrollable node handle|Dependencies should only be used on the web/;
const {warn} = console;
console.warn = (...parts) => SHEET_NOISE.test(parts[0]) || warn(...parts);
