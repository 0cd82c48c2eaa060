import { Alert } from 'react-native';
import { createDialogs, showSystemAlert } from '../../src/platform/dialogs';

const CONFIRMATION = {
  title: 'Delete household?',
  message: 'Its link stops working.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
  isDestructive: true,
};

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
const dialogs = createDialogs(showSystemAlert);

function getLastAlert() {
  const [, , buttons, options] = alert.mock.lastCall;
  return { buttons, options };
}

test.each([
  ['Delete', true],
  ['Keep', false],
])('the %s button resolves a confirmation to %s', async (label, expectedResult) => {
  const result = dialogs.requestConfirmation(CONFIRMATION);

  getLastAlert()
    .buttons.find(({ text }) => text === label)
    .onPress();

  expect(await result).toBe(expectedResult);
});

test('a dismissed confirmation resolves to false', async () => {
  const result = dialogs.requestConfirmation(CONFIRMATION);

  getLastAlert().options.onDismiss();

  expect(await result).toBe(false);
});

test('the confirming button comes last, where Android expects the positive one', () => {
  dialogs.requestConfirmation(CONFIRMATION);

  expect(getLastAlert().buttons.map(({ style }) => style)).toEqual(['cancel', 'destructive']);
});
