import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'app.trayecto.docentes';
// Only Android's map needs a key. Without one it draws the provinces instead.
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Trayecto',
  slug: 'trayecto',
  version: '1.1.0',
  // Google hands its ID token back through a link named after the app's id.
  scheme: ['trayecto', appId],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    infoPlist: { CFBundleDevelopmentRegion: 'es' },
  },
  android: {
    package: appId,
    // The cache holds a career and conversations: keep it out of cloud backups.
    allowBackup: false,
    // "Near me" needs the town, not the street.
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: '#1976d2',
    },
  },
  web: { output: 'single', lang: 'es', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Trayecto usa tu ubicación solo para buscar rutas cerca de ti.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ['expo-notifications', { icon: './assets/mark.png', color: '#1976d2' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: '#1976d2',
      },
    ],
  ],
  experiments: { typedRoutes: true, baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL, hasMapsKey: Boolean(mapsKey) },
};

export default config;
