import Dialog from './Dialog';

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  return (
    <Dialog
      iconColor={destructive ? 'error' : 'link'}
      onClose={busy ? undefined : onCancel}
      actions={[
        {
          label: confirmLabel,
          variant: destructive ? 'danger' : 'primary',
          busy,
          onPress: onConfirm,
        },
        { label: cancelLabel, disabled: busy, onPress: onCancel },
      ]}
      {...dialogProps}
    />
  );
}
