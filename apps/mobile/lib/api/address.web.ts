/** The API serves the web app, so they share an origin. */
export const API_ORIGIN: string = location.origin;
