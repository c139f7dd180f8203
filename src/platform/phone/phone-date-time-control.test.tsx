import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { describePlatform } from '../../../test/describe-platform';
import { PhoneDateTimeControl } from './phone-date-time-control';

// The Android entry point requires native modules at import; the iOS one runs as it is.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

async function renderControl(mode) {
  const onChange = jest.fn();
  await render(
    <PhoneDateTimeControl
      mode={mode}
      label="When"
      value="2027-01-05T23:30:00"
      is24HourClock
      onChange={onChange}
      renderButton={(openPicker) => <Button title="Open" onPress={openPicker} />}
    />,
  );
  return onChange;
}

describePlatform('ios', () => {
  it.each(['date', 'time'])('shows the wall-clock %s in a UTC picker', async (mode) => {
    await renderControl(mode);

    expect(screen.getByLabelText('When').props).toMatchObject({
      mode,
      date: Date.parse('2027-01-05T23:30:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it('reports the picked wall-clock time', async () => {
    const onChange = await renderControl('date');

    await fireEvent(screen.getByLabelText('When'), 'change', {
      nativeEvent: { timestamp: Date.parse('2027-01-04T23:30:00Z') },
    });

    expect(onChange).toHaveBeenCalledWith('2027-01-04T23:30:00');
  });
});

describePlatform('android', () => {
  async function openDialog() {
    await fireEvent.press(screen.getByRole('button'));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it.each(['date', 'time'])('opens a UTC %s dialog on press', async (mode) => {
    await renderControl(mode);

    expect(await openDialog()).toMatchObject({
      mode,
      value: new Date('2027-01-05T23:30:00Z'),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  it('reports the picked wall-clock time', async () => {
    const onChange = await renderControl('time');
    const dialog = await openDialog();

    dialog.onValueChange({}, new Date('2027-01-05T01:00:00Z'));

    expect(onChange).toHaveBeenCalledWith('2027-01-05T01:00:00');
  });
});
