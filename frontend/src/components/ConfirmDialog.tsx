import type { ReactNode } from "react";
import { spacing } from "../theme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Stack } from "./Layout";
import { ErrorNotice } from "./Notice";
import { Text } from "./Text";

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  onClosed?: () => void;
  children?: ReactNode;
}

/** Takes the place of the system alert, which the web does not show. */
export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
  ...dialog
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog onClose={onCancel} {...dialog}>
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
      <ErrorNotice error={error} />
      <Stack gap={spacing.xs}>
        <Button
          variant={destructive ? "danger" : "primary"}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
        <Button variant="plain" label={cancelLabel} onPress={onCancel} />
      </Stack>
    </Dialog>
  );
}
