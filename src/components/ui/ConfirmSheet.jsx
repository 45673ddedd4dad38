import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

/**
 * A BottomSheet that asks before one action. The danger `tone` makes the
 * confirm button destructive, and a failed attempt's `error` is shown above it.
 */
export function ConfirmSheet({
  tone = 'primary',
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isSubmitting = false,
  isConfirmDisabled = false,
  disabledReason,
  error,
  ...sheetProps
}) {
  return (
    <BottomSheet
      tone={tone}
      onClose={onClose}
      isSubmitting={isSubmitting}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'destructive' : 'primary'}
            loading={isSubmitting}
            disabled={isConfirmDisabled}
            disabledReason={disabledReason}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel}
            variant="text"
            size="medium"
            disabled={isSubmitting}
            onPress={() => onClose()}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
