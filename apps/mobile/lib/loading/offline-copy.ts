// The service worker keeps a copy of one whole release, so that the app opens offline. A newer
// copy waits until a page asks for it, which leaves an open page the files that it knows.
import { commonText } from '../../locales/common';
import { onForeground } from '../clock';
import { toast } from '../feedback';
import { currentLanguage } from '../i18n/text';
import { isOutdated } from './code-map';

const workers = __DEV__
  ? undefined
  : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

/** Whether this page was served from the copy, and so has no need of the network. */
export const startedFromCopy = Boolean(workers?.controller);

let switching = false;

function switchTo(worker: ServiceWorker): void {
  switching = true;
  worker.postMessage({ type: 'SKIP_WAITING' });
}

function offerUpdate(registration?: ServiceWorkerRegistration): void {
  const t = commonText.in(currentLanguage());
  const onPress = (): void =>
    registration?.waiting ? switchTo(registration.waiting) : location.reload();
  toast(t('newVersion'), { label: t('update'), onPress });
}

/** Moves to a release that arrived during an earlier visit, before anything can have been typed. */
export async function takeWaitingRelease(): Promise<void> {
  workers?.addEventListener('controllerchange', async () => {
    if (!(await isOutdated())) return;
    // When another tab made the switch, this one may be in the middle of something.
    if (switching) location.reload();
    else offerUpdate();
  });
  const waiting = (await workers?.getRegistration())?.waiting;
  if (waiting) switchTo(waiting);
}

/** Makes the copy, and looks for a newer release whenever the app comes to the front. */
export async function keepOfflineCopy(): Promise<void> {
  const registration = await workers?.register('/sw.js');
  if (!registration) return;
  const offerIfWaiting = (): void => {
    if (registration.waiting && registration.active && !switching) offerUpdate(registration);
  };
  const watch = (): void =>
    registration.installing?.addEventListener('statechange', offerIfWaiting);
  registration.addEventListener('updatefound', watch);
  watch();
  offerIfWaiting();
  onForeground(() => {
    offerIfWaiting();
    registration.update().catch(() => undefined);
  });
}
