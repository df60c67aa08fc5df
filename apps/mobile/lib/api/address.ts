/** The server's address, set when the app is built. `npm run phone` sets it for development. */
export const API_ORIGIN: string = (
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000'
).replace(/\/$/, '');
