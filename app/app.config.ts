import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withInfoPlist,
} from 'expo/config-plugins';

const DARK_PRIMARY_COLOR = '#86B4FF';

/** Android's date dialogs and text cursors take `colorAccent`, which is teal by default. */
function withAndroidAccent(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const configWithDarkColor = withAndroidColorsNight(config, (mod) => {
    Colors.assignColorValue(mod.modResults, { name: 'colorPrimary', value: DARK_PRIMARY_COLOR });
    return mod;
  });
  return withAndroidStyles(configWithDarkColor, (mod) => {
    Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return mod;
  });
}

function assertHttpsServerUrl<Mod>(mod: Mod): Mod {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (URL.canParse(serverUrl) && serverUrl.startsWith('https://')) return mod;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be an https:// URL in a release, got "${serverUrl}". ` +
      'For a development build, set APP_VARIANT=development.',
  );
}

/** Mods run only when a native project is generated, so the web export needs no server URL. */
function withServerUrlCheck(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(withAndroidManifest(config, assertHttpsServerUrl), assertHttpsServerUrl);
}

/** Adds the build settings from the environment to app.json. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const appConfig = withAndroidAccent({
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID }, ...config.extra },
  } as ExpoConfig);
  // A development build gets its bundle, and with it the server URL, from `npm run dev`.
  return process.env.APP_VARIANT === 'development' ? appConfig : withServerUrlCheck(appConfig);
}
