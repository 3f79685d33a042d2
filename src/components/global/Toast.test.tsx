import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/base/Button';

import { TOAST_DURATION_MS, ToastProvider, useToast } from './Toast';

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return (
    <Button
      label="Delete"
      onPress={() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } })}
    />
  );
}

function showDeletionToast(onUndo = jest.fn()) {
  render(<DeleteButton onUndo={onUndo} />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Toast', () => {
  it('runs its action and hides', () => {
    const onUndo = jest.fn();
    showDeletionToast(onUndo);

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('announces a message that repeats the one on screen', () => {
    showDeletionToast();
    jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Deleted', { queue: true });
  });

  it('hides after its duration', () => {
    showDeletionToast();
    expect(screen.getByText('Deleted')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
