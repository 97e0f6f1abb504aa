import configPlugins from 'expo/config-plugins.js';
import { DARK_THEME, LIGHT_THEME } from './constants/theme.js';

const APPLICATION_ID = 'app.swellback';

/** AsyncStorage's default limit on Android is 6 MB, which 8,000 sessions would fill. */
const ANDROID_STORAGE_LIMIT_MB = 64;

function withAndroidStorageLimit(config) {
    return configPlugins.withGradleProperties(config, (gradleConfig) => {
        configPlugins.AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(ANDROID_STORAGE_LIMIT_MB),
        );
        return gradleConfig;
    });
}

/** The plugin rejects a missing id; the app itself names the missing variable at start-up. */
function getGoogleSignInPlugins(iosClientId) {
    const iosUrlScheme = iosClientId?.split('.').reverse().join('.');
    return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

/** `assetDirectory` is relative to the Expo project that uses the config. */
export function createAppConfig(assetDirectory) {
    const { env } = process;
    return {
        name: 'Swellback',
        slug: 'swellback',
        version: '1.0.0',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: `${assetDirectory}/icon.png`,
        ios: {
            bundleIdentifier: APPLICATION_ID,
            usesAppleSignIn: true,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: APPLICATION_ID,
            // A backup would hold the sign-in token, and replay old pending writes when restored.
            allowBackup: false,
            googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
            adaptiveIcon: {
                foregroundImage: `${assetDirectory}/adaptive-icon.png`,
                monochromeImage: `${assetDirectory}/adaptive-icon.png`,
                backgroundColor: DARK_THEME.colors.accent,
            },
            blockedPermissions: [
                'android.permission.ACCESS_FINE_LOCATION',
                'android.permission.ACCESS_WIFI_STATE',
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.RECEIVE_BOOT_COMPLETED',
                'android.permission.SYSTEM_ALERT_WINDOW',
                'android.permission.WRITE_EXTERNAL_STORAGE',
            ],
        },
        extra: {
            hasAndroidMapsKey: Boolean(env.GOOGLE_MAPS_ANDROID_API_KEY),
            hasIosMapsKey: Boolean(env.GOOGLE_MAPS_IOS_API_KEY),
        },
        plugins: [
            ...getGoogleSignInPlugins(env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
            'expo-apple-authentication',
            [
                'expo-location',
                {
                    locationWhenInUsePermission:
                        'Swellback uses your location only to centre the map.',
                    locationAlwaysAndWhenInUsePermission: false,
                    locationAlwaysPermission: false,
                    motionUsagePermission: false,
                },
            ],
            [
                'expo-notifications',
                {
                    icon: `${assetDirectory}/notification-icon.png`,
                    color: LIGHT_THEME.colors.accent,
                    defaultChannel: 'surf-alerts',
                },
            ],
            [
                'expo-splash-screen',
                {
                    image: `${assetDirectory}/splash-icon.png`,
                    imageWidth: 120,
                    backgroundColor: LIGHT_THEME.colors.background,
                    dark: { backgroundColor: DARK_THEME.colors.background },
                },
            ],
            [
                'react-native-maps',
                {
                    androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
                    iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
                },
            ],
            withAndroidStorageLimit,
        ],
    };
}

export default createAppConfig('./assets');
