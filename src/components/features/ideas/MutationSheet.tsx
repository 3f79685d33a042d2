import type { UseMutationResult } from '@tanstack/react-query';

import { Banner } from '@/components/global/Banner';
import { ConfirmSheet } from '@/components/global/ConfirmSheet';
import type { SheetProps } from '@/components/global/Sheet';
import { getErrorMessage } from '@/services/api/errors';

interface MutationSheetProps<Result> extends SheetProps {
  message: string;
  confirmLabel: string;
  mutation: UseMutationResult<Result, Error, void>;
  onSuccess?: () => void;
}

/** Confirms a destructive mutation. The sheet stays open, with the error, if the mutation fails. */
export function MutationSheet<Result>({ mutation, onSuccess, ...sheetProps }: MutationSheetProps<Result>) {
  function handleSuccess(): void {
    sheetProps.onClose();
    onSuccess?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
    >
      {mutation.isError && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
    </ConfirmSheet>
  );
}
