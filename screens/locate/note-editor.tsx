import { useTranslation } from "react-i18next";
import { NoteButton } from "@/components/locate/note-button";
import { ConfirmSheet, TextField } from "@/design-system";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import { isNoteTooLong, MAX_NOTE_LENGTH } from "@/domain/parking/parkingNote";
import { useNoteEditor } from "@/screens/hooks/useNoteEditor";

/** Edits in a sheet, which stays above the keyboard. */
export function NoteEditor({ location }: { location: ParkedLocation }) {
  const { t } = useTranslation();
  const editor = useNoteEditor(location);
  const { status, draft } = editor;

  function getError(): string | undefined {
    if (isNoteTooLong(draft))
      return t("locate.note.tooLong", { maxLength: MAX_NOTE_LENGTH });
    return status === "saveFailed" ? t("locate.note.saveFailed") : undefined;
  }

  return (
    <>
      <NoteButton note={location.note} onPress={editor.openEditor} />
      <ConfirmSheet
        visible={status !== "closed" && status !== "confirmingDiscard"}
        title={t("locate.note.title")}
        confirmLabel={t("common.save")}
        cancelLabel={t("common.cancel")}
        pending={status === "saving"}
        onConfirm={editor.saveDraft}
        onCancel={editor.requestClose}
      >
        <TextField
          autoFocus
          labelHidden
          surface="card"
          icon="pencil-outline"
          label={t("locate.note.label")}
          placeholder={t("locate.note.placeholder")}
          returnKeyType="done"
          value={draft}
          error={getError()}
          onChangeText={editor.setDraft}
          onSubmitEditing={editor.saveDraft}
        />
      </ConfirmSheet>
      <ConfirmSheet
        visible={status === "confirmingDiscard"}
        tone="danger"
        title={t("locate.note.discardTitle")}
        body={t("locate.note.discardBody")}
        confirmLabel={t("locate.note.discard")}
        cancelLabel={t("locate.note.keepEditing")}
        onConfirm={editor.discardDraft}
        onCancel={editor.resumeEditing}
      />
    </>
  );
}
