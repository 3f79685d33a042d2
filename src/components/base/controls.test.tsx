import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';
import { AccessibilityInfo } from 'react-native';
import { object } from 'yup';

import { createNumberSchema } from '@/formatting/numberInput';

import { Button } from './Button';
import { Composer } from './Composer';
import { ErrorState } from './ErrorState';
import { FormField } from './FormField';
import { ListRow } from './ListRow';
import { SwipeRow } from './SwipeRow';
import { TextField } from './TextField';

it('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

describe('Composer', () => {
  it('submits the trimmed text', async () => {
    const onSubmit = jest.fn();
    render(<Composer placeholder="Ask" value=" why? " onSubmit={onSubmit} />);

    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onSubmit).toHaveBeenCalledWith('why?');
  });

  it('does not submit blank text from the keyboard', () => {
    const onSubmit = jest.fn();
    render(<Composer placeholder="Ask" value="  " onSubmit={onSubmit} />);

    fireEvent(screen.getByLabelText('Ask'), 'submitEditing');

    expect(onSubmit).not.toHaveBeenCalled();
  });
});

it('shows a form field’s error once the field loses focus', async () => {
  render(
    <Formik
      initialValues={{ amount: '' }}
      validationSchema={object({ amount: createNumberSchema() })}
      onSubmit={jest.fn()}
    >
      <FormField name="amount" label="Amount" />
    </Formik>,
  );

  await userEvent.type(screen.getByLabelText('Amount'), 'ten');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number, such as 1250.5.');
});

it('announces a failed load to the screen reader', () => {
  render(<ErrorState message="We couldn’t load your goals." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'We couldn’t load your goals.',
    { queue: true },
  );
});

it('announces a field’s error to the screen reader', () => {
  render(<TextField label="Price" />);

  screen.rerender(<TextField label="Price" error="Enter a price." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Enter a price.', {
    queue: true,
  });
});

it('offers a swipe action as an accessibility action', () => {
  const onPause = jest.fn();
  render(
    <SwipeRow actions={[{ label: 'Pause', icon: 'pause', onPress: onPause }]}>
      <ListRow title="NVDA below $170" />
    </SwipeRow>,
  );

  fireEvent(screen.getByText('NVDA below $170'), 'accessibilityAction', { nativeEvent: { actionName: 'Pause' } });

  expect(onPause).toHaveBeenCalledTimes(1);
});
