import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { AppProviders } from '../src/app-providers';
import type { Database } from '../src/database/database';
import type { Dependencies } from '../src/platform/dependencies';
import type { PickedFile } from '../src/platform/file-picker';
import { EN_US } from './builders';
import { createFakeBackupStore } from './fakes/fake-backup-store';
import { createFakeClock } from './fakes/fake-clock';
import { FakeDateTimeControl } from './fakes/fake-date-time-control';
import { createFakeDialogs } from './fakes/fake-dialogs';
import { createFakeFilePicker } from './fakes/fake-file-picker';
import { createFakeShareSheet } from './fakes/fake-share-sheet';

/** Launches the real routes and providers on `database`, with the clock stopped at `now`. */
export async function renderApp(
  database: Database,
  now: string,
  overrides: Partial<Dependencies> = {},
) {
  const dependencies = {
    appVersion: '1.2.3',
    openDatabase: () => database,
    replaceDatabase: jest.fn(),
    clock: createFakeClock(now),
    getLocale: () => EN_US,
    dialogs: createFakeDialogs(),
    backupStore: createFakeBackupStore(),
    filePicker: createFakeFilePicker(),
    shareSheet: createFakeShareSheet(),
    playHaptic: jest.fn().mockResolvedValue(undefined),
    DateTimeControl: FakeDateTimeControl,
    ...overrides,
  };
  const emitAppState = mockAppState();

  await renderRouter('./src/app', {
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await emitSafeAreaInsets();
  await flushUpdates();
  // The router has now mounted a second safe-area provider.
  await emitSafeAreaInsets();

  return {
    ...dependencies,
    async answerDialog(label: string) {
      await act(() => dependencies.dialogs.closeDialog(label));
      await flushUpdates();
    },
    /** Closes the open file picker with a file of `content`, or with null for cancel. */
    async pickFile(content: string | Uint8Array | null, fileOverrides: Partial<PickedFile> = {}) {
      await act(() => dependencies.filePicker.closePicker(content, fileOverrides));
      await flushUpdates();
    },
    /** The app is in the background until `newNow`. */
    async resumeAt(newNow: string) {
      await act(() => emitAppState('background'));
      dependencies.clock.setNow(newNow);
      await act(() => emitAppState('active'));
      await flushUpdates();
    },
    /** The app stays in the foreground: sets the clock to `newNow` and runs a minute of timers. */
    async waitUntil(newNow: string) {
      dependencies.clock.setNow(newNow);
      await waitMilliseconds(60_000);
      await flushUpdates();
    },
  };
}

/** Launches the app and opens the project that `seedProject` names by default. */
export async function renderDashboard(...args: Parameters<typeof renderApp>) {
  const app = await renderApp(...args);
  await pressButton(/^Cafe/);
  return app;
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Taps faster than the screen can rerender. */
export async function pressRepeatedly(name: string, tapCount: number) {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(() => {
    for (let index = 0; index < tapCount; index++) onClick({});
  });
  await flushUpdates();
}

export async function openRoute(route: string) {
  await act(() => router.navigate(route));
  await flushUpdates();
}

/** Stands for the header's back button, Android's Back button and the iOS swipe. */
export async function goBack() {
  await act(() => router.back());
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Each round commits the renders that the previous one caused: a write, a refetch, a navigation. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) await waitMilliseconds(40);
}

export async function waitMilliseconds(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Reports the insets of an Android phone with a three-button navigation bar. */
async function emitSafeAreaInsets() {
  const provider = screen.container.queryAll(({ type }) => type === 'RNCSafeAreaProvider').at(-1);
  const insets = { top: 24, right: 0, bottom: 48, left: 0 };
  await fireEvent(provider, 'insetsChange', { nativeEvent: { insets } });
}

function mockAppState() {
  const listeners = new Set<(state: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: string) => listeners.forEach((listener) => listener(state));
}
