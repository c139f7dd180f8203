// The browser preview: the phone app with stand-ins for what a browser cannot run.
import { registerRootComponent } from 'expo';
import { version } from '../package.json';
import type { Dependencies } from '../src/platform/dependencies';
import { Root } from '../src/root';
import { browserClock } from './browser-clock';
import { BrowserDateTimeControl } from './browser-date-time-control';
import { browserDialogs } from './browser-dialogs';
import { browserFilePicker } from './browser-file-picker';
import { browserShareSheet } from './browser-share-sheet';
import { getBrowserLocale } from './get-browser-locale';
import { loadBrowserBackupStore } from './load-browser-backup-store';
import { loadBrowserDatabase } from './load-browser-database';

async function startPreview(): Promise<void> {
  const dependencies: Dependencies = {
    appVersion: version,
    ...(await loadBrowserDatabase()),
    clock: browserClock,
    getLocale: getBrowserLocale,
    dialogs: browserDialogs,
    backupStore: await loadBrowserBackupStore(),
    filePicker: browserFilePicker,
    shareSheet: browserShareSheet,
    playHaptic: () => Promise.resolve(),
    DateTimeControl: BrowserDateTimeControl,
  };
  registerRootComponent(() => <Root dependencies={dependencies} />);
}

void startPreview();
