require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

// The preset's mock function records each call, and React makes thousands for each render.
global.performance.now = Date.now;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// It ships no mock, and the preset creates six mock functions for each of its native views.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  Circle: 'Circle',
  Defs: 'Defs',
  Ellipse: 'Ellipse',
  Line: 'Line',
  LinearGradient: 'LinearGradient',
  Path: 'Path',
  Pattern: 'Pattern',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  Rect: 'Rect',
  Stop: 'Stop',
  Svg: 'Svg',
}));
