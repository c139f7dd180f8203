import { registerRootComponent } from 'expo';
import type { Dependencies } from './src/platform/dependencies';
import { createPhoneClock } from './src/platform/phone/create-phone-clock';
import { getPhoneLocale } from './src/platform/phone/get-phone-locale';
import { openPhoneDatabase } from './src/platform/phone/open-phone-database';
import { PhoneDateTimeControl } from './src/platform/phone/phone-date-time-control';
import { phoneDialogs } from './src/platform/phone/phone-dialogs';
import { playPhoneHaptic } from './src/platform/phone/play-phone-haptic';
import { Root } from './src/root';

const dependencies: Dependencies = {
  openDatabase: openPhoneDatabase,
  clock: createPhoneClock(),
  getLocale: getPhoneLocale,
  dialogs: phoneDialogs,
  playHaptic: playPhoneHaptic,
  DateTimeControl: PhoneDateTimeControl,
};

registerRootComponent(() => <Root dependencies={dependencies} />);
