declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo inlines `EXPO_PUBLIC_` variables into the bundle. */
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_CLIENT_ID?: string;

    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    PREVIEW_PORT?: string;
    SIMULATION_SEED_COUNT?: string;
  }
}

declare module '*.png' {
  /** A Metro asset reference. */
  const asset: number;
  export default asset;
}
