import * as Haptics from 'expo-haptics';
import { describePlatform } from '../../../test/describe-platform';
import { playPhoneHaptic } from './play-phone-haptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

describePlatform('android', () => {
  it('uses only the call that needs no VIBRATE permission', async () => {
    await playPhoneHaptic();

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  it('plays a light impact', async () => {
    await playPhoneHaptic();

    expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  });
});
