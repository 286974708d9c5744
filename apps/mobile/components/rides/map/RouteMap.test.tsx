import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Circle } from 'react-native-svg';
import { renderSignedIn } from '@/testing/render';
import { ROUTE } from '@/testing/rides';
import { RouteMap } from './RouteMap';

function show(hasMapsKey: boolean) {
  Constants.expoConfig = { extra: { hasMapsKey } };
  renderSignedIn(<RouteMap routes={[ROUTE, { ...ROUTE, id: 'otra' }]} />);
}

it('pins each stop and the school once, all in view', () => {
  show(true);
  const pins = screen.UNSAFE_getAllByType('Marker').map(pin => pin.props);
  expect(pins.map(pin => pin.title)).toEqual([
    'CEIP Las Dunas',
    'Granada',
    'Armilla',
    'Dúrcal',
  ]);
  const { latitude, latitudeDelta } =
    screen.UNSAFE_getByType('MapView').props.initialRegion;
  for (const { coordinate } of pins)
    expect(Math.abs(coordinate.latitude - latitude)).toBeLessThan(
      latitudeDelta / 2
    );
});

it('draws the stops itself only on Android with no maps key', () => {
  show(false);
  fireEvent(screen.getByLabelText('Mapa de las paradas'), 'layout', {
    nativeEvent: { layout: { width: 328 } },
  });
  const counts = ['MapView', Circle].map(
    type => screen.UNSAFE_queryAllByType(type).length
  );
  expect(counts).toEqual(Platform.OS === 'android' ? [0, 3] : [1, 0]);
});
