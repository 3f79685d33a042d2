import type { ReactElement } from 'react';

import type { UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/api/errors';

import { Banner } from './Banner';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetProps } from './Sheet';

interface MutationSheetProps<Result, Failure, Variables> extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  mutation: UseMutationResult<Result, Failure, Variables>;
  /** Omitted for a mutation that takes none. */
  variables?: Variables;
  onSuccess?: () => void;
}

/** Confirms a destructive mutation. The sheet stays open, with the error, if the mutation fails. */
export function MutationSheet<Result, Failure, Variables>(
  props: MutationSheetProps<Result, Failure, Variables>,
): ReactElement {
  const { mutation, variables, onSuccess, onClose, ...sheetProps } = props;

  function handleSuccess(): void {
    onClose();
    onSuccess?.();
  }

  function handleClose(): void {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(variables as Variables, { onSuccess: handleSuccess })}
      onClose={handleClose}
    >
      {mutation.isError && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
    </ConfirmSheet>
  );
}
