import { useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import { isNoteTooLong } from "@/domain/parking/parkingNote";

type EditorStatus =
  "closed" | "editing" | "saving" | "saveFailed" | "confirmingDiscard";

/** The draft outlives a failed save and the discard question. */
export function useNoteEditor({ vehicleId, note }: ParkedLocation) {
  const { crashReporter, parking } = useServices();
  const [status, setStatus] = useState<EditorStatus>("closed");
  const [draft, setDraft] = useState("");

  function openEditor(): void {
    setDraft(note);
    setStatus("editing");
  }

  function requestClose(): void {
    setStatus(draft.trim() === note ? "closed" : "confirmingDiscard");
  }

  async function saveDraft(): Promise<void> {
    if (status === "saving" || isNoteTooLong(draft)) return;
    setStatus("saving");
    try {
      await parking.saveNote(vehicleId, draft);
      setStatus("closed");
    } catch (error) {
      crashReporter.reportError(error);
      setStatus("saveFailed");
    }
  }

  return {
    status,
    draft,
    setDraft,
    openEditor,
    requestClose,
    saveDraft,
    resumeEditing: () => setStatus("editing"),
    discardDraft: () => setStatus("closed"),
  };
}
