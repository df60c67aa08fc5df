/**
 * The server's address, set when the app is built. `npm run phone` sets it for development, and
 * Metro refuses to make a release bundle without it.
 */
export const API_ORIGIN: string = (
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000'
).replace(/\/$/, '');
