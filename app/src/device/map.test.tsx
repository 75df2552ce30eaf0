import {render, screen} from '@testing-library/react-native';
import {NativeMap} from './map';

jest.mock('./buildSettings', () => ({buildSettings: {hasMapsKey: false}}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const LINE = [
  {lat: 25, lng: 83},
  {lat: 25.1, lng: 83},
];

test('frames the lines, each by itself, and the pins', () => {
  const pins = [{id: 'v1', lat: 25.2, lng: 83, title: 'Meena'}];
  render(<NativeMap lines={[LINE, LINE.slice(1), LINE]} pins={pins} accessibilityLabel="Path" />);
  const map = screen.getByLabelText('Path');
  expect(map.props.initialRegion.latitude).toBeCloseTo(25.1);
  expect(map.props.initialRegion.latitudeDelta).toBeGreaterThan(0.2);
  expect(map.props.initialRegion.longitudeDelta).toBeGreaterThan(0);
  expect(map.children.map((child: any) => child.type)).toEqual(['Polyline', 'Polyline', 'Marker']);
});

test('Android without a key mounts no map, which would crash', () => {
  jest.isolateModules(() => {
    jest.replaceProperty(require('react-native').Platform, 'OS', 'android');
    const android = require('./map');
    expect(android.isMapAvailable).toBe(false);
    expect(android.NativeMap({lines: [LINE], pins: []})).toBeNull();
  });
});
