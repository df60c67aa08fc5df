import { config } from 'zod';

// The content security policy forbids `eval`, which zod would otherwise try.
config({ jitless: true });

// The service worker keeps a copy of the app, so that it opens offline after one visit.
if (!__DEV__ && 'serviceWorker' in navigator) {
  addEventListener('load', () => {
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  });
}
