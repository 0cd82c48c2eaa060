import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AndroidDatePicker } from '../../src/platform/AndroidDatePicker';
import { IosDatePicker } from '../../src/platform/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  title: 'Date',
  initialDate: '2025-09-13',
  minimumDate: '2000-01-01',
  maximumDate: '2030-06-02',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('IosDatePicker', () => {
  function renderPicker() {
    render(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <IosDatePicker {...props} />
      </SafeAreaInsetsContext>,
    );
  }

  test.each([
    [320, 'spinner'],
    [375, 'inline'],
  ])('a window of %i points gets the %s picker', (width, display) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width } });

    renderPicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props.display).toBe(display);
  });

  test('Done confirms the selected day', () => {
    renderPicker();
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2025, 9, 4, 12));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['2025-10-04']]);
  });

  test('Done confirms the initial date if no day was selected', () => {
    renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['2025-09-13']]);
  });
});

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  test('confirms the selected day', () => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions().onValueChange({}, new Date(2025, 9, 4, 12));

    expect(props.onConfirm.mock.calls).toEqual([['2025-10-04']]);
  });

  test.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when it is unmounted', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
