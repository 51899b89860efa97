import type { ConfigContext, ExpoConfig } from 'expo/config';

const { env } = process;

/** Lays an institute's own name, icon, ids and address over app.json. */
export default ({ config }: ConfigContext): Partial<ExpoConfig> => {
  const icon = env.APP_ICON ?? config.icon;
  const backgroundColor = env.APP_COLOUR ?? '#33465c';
  const host = env.EXPO_PUBLIC_SERVER_URL && new URL(env.EXPO_PUBLIC_SERVER_URL).hostname;

  const joinLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/join' }],
  };

  return {
    ...config,
    name: env.APP_NAME ?? config.name,
    icon,
    ios: {
      ...config.ios,
      bundleIdentifier: env.APP_ID ?? config.ios?.bundleIdentifier,
      associatedDomains: host ? [`applinks:${host}`] : undefined,
    },
    android: {
      ...config.android,
      package: env.APP_ID ?? config.android?.package,
      adaptiveIcon: { foregroundImage: icon, backgroundColor },
      intentFilters: host ? [joinLinks] : undefined,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
    },
    plugins: [
      ...(config.plugins ?? []),
      './without-backup',
      ['expo-splash-screen', { image: icon, imageWidth: 200, backgroundColor }],
    ],
    extra: { ...config.extra, eas: { projectId: env.EXPO_PUBLIC_PROJECT_ID } },
  };
};
