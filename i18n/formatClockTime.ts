import { lightFormat } from "date-fns/lightFormat";

/** "08:12", in the phone's time zone. */
export function formatClockTime(at: number): string {
  return lightFormat(at, "HH:mm");
}
