import { IconSet } from "@/design-system/icon-set";
import {
  type ColorName,
  Colors,
  type IconName,
  Sizes,
} from "@/design-system/tokens";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = Sizes.icon, color = "text" }: IconProps) {
  return <IconSet aria-hidden name={name} size={size} color={Colors[color]} />;
}
