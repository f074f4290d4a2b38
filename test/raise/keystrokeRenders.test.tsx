import { fireEvent, screen } from '@testing-library/react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { FormScreen } from '@/components/FormScreen';
import { InputBox } from '@/components/InputBox';
import { Touchable } from '@/components/Touchable';

import { openRaiseTest } from './openRaiseTest';
import { advanceTimers, fillField } from '../support/renderApp';

// Each mock calls the real component, and so records its renders.
jest.mock('@/components/FormScreen', () => ({
  FormScreen: jest.fn(jest.requireActual('@/components/FormScreen').FormScreen),
}));
jest.mock('@/components/AppTextInput', () => ({
  AppTextInput: jest.fn(jest.requireActual('@/components/AppTextInput').AppTextInput),
}));
jest.mock('@/components/InputBox', () => ({
  InputBox: jest.fn(jest.requireActual('@/components/InputBox').InputBox),
}));
jest.mock('@/components/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/Touchable').Touchable),
}));

test.each([
  ['Income with raise', '56000', 'Headline: +12%'],
  ['Weekly hours with raise', '45', 'Time a year: +240 h'],
])('a keystroke in "%s" re-renders only that input and the result', async (label, text, figure) => {
  await openRaiseTest();
  await fillField('Income with raise', '5600');
  jest.clearAllMocks();

  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();

  expect(screen.getByLabelText(figure)).toBeVisible();
  expect(jest.mocked(AppTextInput).mock.calls.map(([props]) => props['aria-label'])).toEqual([
    label,
  ]);
  expect(InputBox).not.toHaveBeenCalled();
  expect(Touchable).not.toHaveBeenCalled();
  expect(FormScreen).not.toHaveBeenCalled();
});

test('the summary follows each keystroke, and the cards follow a pause', async () => {
  await openRaiseTest();
  await fillField('Income with raise', '55000');

  fireEvent.changeText(screen.getByLabelText('Income with raise'), '56000');
  await advanceTimers(0);
  expect(screen.getByLabelText('Headline: +12%')).toBeVisible();
  expect(screen.getByText(/A headline of \+10%/)).toBeVisible();

  await advanceTimers(400);
  expect(screen.getByText(/A headline of \+12%/)).toBeVisible();
});
