import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { Dependencies } from './src/platform/dependencies';
import { createPhoneClock } from './src/platform/phone/create-phone-clock';
import { createPhoneShareSheet } from './src/platform/phone/create-phone-share-sheet';
import { getPhoneLocale } from './src/platform/phone/get-phone-locale';
import { openPhoneDatabase } from './src/platform/phone/open-phone-database';
import { phoneBackupStore } from './src/platform/phone/phone-backup-store';
import { PhoneDateTimeControl } from './src/platform/phone/phone-date-time-control';
import { phoneDialogs } from './src/platform/phone/phone-dialogs';
import { phoneFilePicker } from './src/platform/phone/phone-file-picker';
import { playPhoneHaptic } from './src/platform/phone/play-phone-haptic';
import { replacePhoneDatabase } from './src/platform/phone/replace-phone-database';
import { Root } from './src/root';

const dependencies: Dependencies = {
  appVersion: Constants.expoConfig?.version ?? '',
  openDatabase: openPhoneDatabase,
  replaceDatabase: replacePhoneDatabase,
  clock: createPhoneClock(),
  getLocale: getPhoneLocale,
  dialogs: phoneDialogs,
  backupStore: phoneBackupStore,
  filePicker: phoneFilePicker,
  shareSheet: createPhoneShareSheet(),
  playHaptic: playPhoneHaptic,
  DateTimeControl: PhoneDateTimeControl,
};

registerRootComponent(() => <Root dependencies={dependencies} />);
