const ORIGIN = /^https:\/\/[^/?#@\s]+\/?$/;
const THIS_DEVICE = /^https:\/\/(localhost|127\.[\d.]+|\[::1\])(:\d+)?\/?$/i;

/** A released app with no reachable server could never sync, so its build stops here. */
exports.requireReleaseAddress = (url) => {
  if (ORIGIN.test(url) && !THIS_DEVICE.test(url)) return;
  throw new Error(
    "A release build needs EXPO_PUBLIC_API_URL, the server's public https address with no path, " +
      `such as https://community.example.org. It is ${url ? `"${url}"` : 'not set'}.`,
  );
};
