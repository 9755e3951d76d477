import { object, string } from "yup";
import { countCodePoints } from "@/core/countCodePoints";

/** In code points, after trimming. */
export const MAX_NOTE_LENGTH = 80;

export const noteSchema = object({
  note: string()
    .trim()
    .default("")
    .test(
      "length",
      `note exceeds MAX_NOTE_LENGTH (${MAX_NOTE_LENGTH})`,
      (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
    ),
});
