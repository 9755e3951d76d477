import { Button } from "@/design-system/atoms/button";
import { Sheet } from "@/design-system/overlay/sheet";
import type { SheetProps } from "@/design-system/overlay/sheet-panel";

type ConfirmSheetProps = Omit<SheetProps, "onClose"> & {
  confirmLabel: string;
  cancelLabel: string;
  /** Shows a spinner on the confirm button and blocks dismissal. */
  pending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** `tone="danger"` also makes the confirm button red. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  pending,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps} onClose={pending ? undefined : onCancel}>
      {children}
      <Button
        label={confirmLabel}
        variant={sheetProps.tone === "danger" ? "dangerFilled" : "primary"}
        status={pending ? "pending" : "idle"}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="ghost"
        disabled={pending}
        onPress={onCancel}
      />
    </Sheet>
  );
}
