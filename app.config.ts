import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the settings of .env.example to app.json. */
export default function createAppConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const { env } = process;
  const plugins = [...(config.plugins ?? [])];

  plugins.push([
    "react-native-maps",
    {
      androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
      iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
    },
  ]);

  // This plugin only uploads source maps, and fails a release build that has no credentials.
  if (env.SENTRY_AUTH_TOKEN) {
    plugins.push([
      "@sentry/react-native/expo",
      { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT },
    ]);
  }

  return {
    ...config,
    plugins,
    extra: {
      sentryDsn: env.SENTRY_DSN,
      hasMapsKey: {
        android: Boolean(env.GOOGLE_MAPS_ANDROID_API_KEY),
        ios: Boolean(env.GOOGLE_MAPS_IOS_API_KEY),
      },
    },
  };
}
