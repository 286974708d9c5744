import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { Point } from '@trayecto/domain/common/geo';
import { extentOf } from '@/components/map/projection';
import { usePalette } from '@/hooks/usePalette';
import { radius } from '@/theme/tokens';
import { DrawnRouteMap } from './DrawnRouteMap';
import { MAP_HEIGHT, pathOf, pinsOf, type RouteMapProps } from './mapShapes';

/** Room for the pins at the edges. */
const MARGIN = 1.6;

const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function regionOf(points: Point[]): Region {
  const lat = extentOf(points.map(point => point.lat));
  const lng = extentOf(points.map(point => point.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: Math.min(lat.span * MARGIN, 90),
    longitudeDelta: Math.min(lng.span * MARGIN, 180),
  };
}

export function RouteMap({ routes }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { primary, isDark } = usePalette();
  // Google's map crashes the app when it was built without a key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey)
    return <DrawnRouteMap routes={routes} />;

  const pins = pinsOf(routes);
  const region = regionOf(pins);
  return (
    <View style={styles.frame}>
      <MapView
        // Other routes fit the map anew; a mere refresh keeps the teacher's zoom.
        key={JSON.stringify(region)}
        accessibilityLabel={t('rides.map')}
        initialRegion={region}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {routes.map(route => (
          <Polyline
            key={route.id}
            coordinates={pathOf(route).map(toLatLng)}
            strokeColor={primary}
            strokeWidth={3}
          />
        ))}
        {pins.map(pin => (
          <Marker
            key={pin.key}
            coordinate={toLatLng(pin)}
            title={pin.label}
            pinColor={pin.isSchool ? undefined : primary}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT, borderRadius: radius.block, overflow: 'hidden' },
});
