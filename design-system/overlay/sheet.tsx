import { useEffect, useState } from "react";
import { OverlayPortal } from "@/design-system/overlay/overlay-provider";
import {
  SheetPanel,
  type SheetProps,
} from "@/design-system/overlay/sheet-panel";
import { Durations } from "@/design-system/tokens";

export function Sheet(props: SheetProps) {
  const { visible } = props;

  // The last visible props outlive `visible`, so the content is unchanged while it slides out.
  const [displayedProps, setDisplayedProps] = useState<SheetProps | null>(null);
  if (visible && props !== displayedProps) setDisplayedProps(props);

  useEffect(() => {
    if (visible || !displayedProps) return;
    const timer = setTimeout(() => setDisplayedProps(null), Durations.sheetMs);
    return () => clearTimeout(timer);
  }, [visible, displayedProps]);

  if (!displayedProps) return null;
  return (
    <OverlayPortal isActive={visible}>
      <SheetPanel {...displayedProps} visible={visible} />
    </OverlayPortal>
  );
}
