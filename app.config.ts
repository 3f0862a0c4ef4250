import type { ExpoConfig } from 'expo/config';

// The `hero` colour token. The app config is evaluated by Node and cannot import shared/palette.ts.
const BRAND_COLOR = '#0A4F66';

const CAMERA_PERMISSION_TEXT = 'Paidwick uses the camera to photograph evidence for a dispute.';
const PHOTOS_PERMISSION_TEXT =
  'Paidwick uses the photos that you choose as your logo or as evidence.';
const FACE_ID_PERMISSION_TEXT = 'Paidwick uses Face ID to keep your account locked to you.';

/** `assetsDirectory` is relative to the Expo project root, which is dev/ for the dev entry. */
export function createAppConfig(assetsDirectory: string): ExpoConfig {
  const imagesDirectory = `${assetsDirectory}/images`;
  return {
    name: 'Paidwick',
    slug: 'paidwick',
    scheme: 'paidwick',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${imagesDirectory}/icon.png`,
    ios: { bundleIdentifier: 'com.paidwick.app', config: { usesNonExemptEncryption: false } },
    android: {
      package: 'com.paidwick.app',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imagesDirectory}/adaptive-icon.png`,
        monochromeImage: `${imagesDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_MEDIA_IMAGES',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-image',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          photosPermission: PHOTOS_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${imagesDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
          defaultChannel: 'default',
        },
      ],
      [
        'expo-splash-screen',
        { image: `${imagesDirectory}/mark.png`, imageWidth: 140, backgroundColor: BRAND_COLOR },
      ],
    ],
    extra: { apiUrl: process.env.API_URL },
  };
}

export default {
  ...createAppConfig('./assets'),
  experiments: { typedRoutes: true },
} satisfies ExpoConfig;
