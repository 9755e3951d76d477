import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/forms/form-sheet";
import { NoteButton } from "@/components/locate/note-button";
import { useServices } from "@/composition/ServicesProvider";
import { TextField } from "@/design-system";
import { MAX_NOTE_LENGTH, noteSchema } from "@/domain/parking/noteSchema";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import { useSheetForm } from "@/screens/hooks/useSheetForm";

export function NoteEditor({ location }: { location: ParkedLocation }) {
  const { t } = useTranslation();
  const { parking } = useServices();
  const { form, isOpen, openSheet, closeSheet } = useSheetForm({
    savedValues: { note: location.note },
    validationSchema: noteSchema,
    saveValues: ({ note }) => parking.saveNote(location.vehicleId, note),
  });

  return (
    <>
      <NoteButton note={location.note} onPress={openSheet} />
      <FormSheet
        visible={isOpen}
        title={t("locate.note.title")}
        form={form}
        onClose={closeSheet}
      >
        <TextField
          autoFocus
          labelHidden
          surface="card"
          icon="pencil-outline"
          label={t("locate.note.label")}
          placeholder={t("locate.note.placeholder")}
          enterKeyHint="done"
          value={form.values.note}
          error={
            form.errors.note &&
            t("locate.note.tooLong", { maxLength: MAX_NOTE_LENGTH })
          }
          onChangeText={form.handleChange("note")}
          onSubmitEditing={form.submitForm}
        />
      </FormSheet>
    </>
  );
}
