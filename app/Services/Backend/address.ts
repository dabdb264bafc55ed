export const backendAddress = (): string | undefined =>
  process.env.EXPO_PUBLIC_API_URL ?? (__DEV__ ? 'http://localhost:8080' : undefined);
