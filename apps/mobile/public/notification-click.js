// Part of the service worker. It passes a click on one of its notifications to the app.
self.addEventListener('notificationclick', (event) => {
  const message = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) return self.clients.openWindow(message.link);
      page.postMessage({ pressedMessage: message });
      return page.focus();
    }),
  );
});
