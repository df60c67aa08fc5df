// Expo sets up the loading of chunks.
import 'expo';
// It must be listening when the browser offers to install the app.
import './home-screen';
import { currentRecordsAccount } from './account/session';
import { keepOfflineCopy, startedFromCopy, takeWaitingRelease } from './loading/offline-copy';
import { untilQuiet } from './loading/quiet';
import { queryClient } from './queries/client';
import { loadWebFonts } from './theme/web-fonts';

// The content security policy forbids `eval`, which zod would otherwise try. zod loads later, and
// takes its settings from this global.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

/** The typeface and the offline copy are large, so they leave the network to the first screen. */
async function finishLoading(): Promise<void> {
  if (!startedFromCopy) await untilQuiet(() => queryClient.isFetching() > 0);
  await loadWebFonts();
  await keepOfflineCopy();
}

/** SQLite takes long to start, and does so on another thread while the screens' code loads. */
async function openRecordsEarly(): Promise<void> {
  if (!currentRecordsAccount()) return;
  const { recordsDatabase } = await import('./records/database');
  await recordsDatabase.read(async () => undefined);
}

// The first screen that needs the records tries again, and says what is wrong.
openRecordsEarly().catch(() => undefined);
// A browser may refuse service workers. The app then works online only.
takeWaitingRelease().catch(() => undefined);
finishLoading().catch(() => undefined);
