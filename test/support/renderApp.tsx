import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, TextInput } from 'react-native';

import { createTestServices } from './createTestServices';
import { buildStorageEntries, type StoredData } from './storedData';
import { App } from '../../app/App';

jest.useFakeTimers();

// The preset's mock of TextInput lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

/** Runs pending promises and timers. The default covers modal animations and announcements. */
export async function advanceTimers(milliseconds = 700) {
  // The first pass commits the updates that start the timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the whole app on `storedData`, with fake timers. */
export async function renderApp(storedData: StoredData = {}, services = createTestServices()) {
  for (const [key, text] of buildStorageEntries(storedData)) await AsyncStorage.setItem(key, text);
  render(<App services={services} />);
  await advanceTimers();
  return services;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function openTab(label: string) {
  await pressControl(new RegExp(`^${label}(,|$)`), Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Replaces the text of a field and leaves it. */
export async function fillField(label: string | RegExp, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTimers();
}

export async function setAppState(appState: 'active' | 'background') {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
  await advanceTimers();
}

export async function openDecision(name: string) {
  await openTab('Decide');
  await pressControl(new RegExp(`^${name}`));
}
