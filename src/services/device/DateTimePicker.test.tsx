import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

const INITIAL_DATE = new Date(2030, 5, 15);
const SELECTED_DATE = new Date(2031, 0, 2);

function renderPicker() {
  const onChange = jest.fn();
  render(<DateTimePicker mode="date" accessibilityLabel="Target date" value={INITIAL_DATE} onChange={onChange} />);
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it('reports the date selected in the inline picker on iOS', () => {
  const onChange = renderPicker();

  fireEvent(screen.getByLabelText('Target date'), 'change', { nativeEvent: { timestamp: SELECTED_DATE.getTime() } });

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('shows the value on a button', () => {
    renderPicker();

    expect(screen.getByRole('button', { name: 'Target date' })).toHaveAccessibilityValue({ text: 'Jun 15, 2030' });
  });

  it('reports the date selected in the dialog', () => {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => {
      onValueChange?.({ nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } }, SELECTED_DATE);
    });
    const onChange = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Target date' }));

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });
});
