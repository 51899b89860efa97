declare namespace NodeJS {
  /** Expo writes these into the bundle as it builds. */
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_CONSOLE_ORIGIN?: string;
  }
}
