import { useMutation } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@test/render';

import { MutationSheet } from './MutationSheet';

const ERROR_TEXT = 'Something went wrong. Please try again.';

async function confirmDeletion(deleteItem: (id: string) => Promise<void>) {
  const callbacks = { onClose: jest.fn(), onSuccess: jest.fn() };
  function DeleteItemSheet() {
    const mutation = useMutation({ mutationFn: (id: string) => deleteItem(id) });
    const texts = { title: 'Delete this item?', message: 'It will be deleted.', confirmLabel: 'Delete' };
    return <MutationSheet isOpen {...texts} {...callbacks} mutation={mutation} variables="item-1" />;
  }
  await renderWithProviders(<DeleteItemSheet />);
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  return callbacks;
}

it('runs the mutation with its variables and closes', async () => {
  const deleteItem = jest.fn().mockResolvedValue(undefined);
  const { onClose, onSuccess } = await confirmDeletion(deleteItem);

  await waitFor(() => expect(onSuccess).toHaveBeenCalled());
  expect(deleteItem).toHaveBeenCalledWith('item-1');
  expect(onClose).toHaveBeenCalled();
});

it('stays open with the error when the mutation fails', async () => {
  const { onClose } = await confirmDeletion(jest.fn().mockRejectedValue(new Error('failure')));

  expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('clears the error on cancel', async () => {
  await confirmDeletion(jest.fn().mockRejectedValue(new Error('failure')));
  await screen.findByText(ERROR_TEXT);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.queryByText(ERROR_TEXT)).not.toBeOnTheScreen());
});
