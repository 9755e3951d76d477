import { screen } from "@testing-library/react-native";
import { MAX_NOTE_LENGTH } from "@/domain/parking/noteSchema";
import { openLocate } from "@/test/open-locate";
import { enterText } from "@/test/pairing-actions";
import { createParkedApp, getParkedLocation } from "@/test/parkingActions";
import { pressButton } from "@/test/screen-actions";
import { failSqlStatements } from "@/test/storageFaults";

const NOTE = "Level 2, row F";

async function renderEditor({ savedNote = "", draft = NOTE } = {}) {
  const app = await createParkedApp();
  await app.services.parking.saveNote(app.vehicleId, savedNote);
  await openLocate(app);
  await pressButton(app, /^(Add a|Edit) note/);
  await enterText(app, "Note", draft);
  return app;
}

describe("the parking note", () => {
  it("appears on the card after a save", async () => {
    const app = await renderEditor();

    await pressButton(app, "Save");

    expect(
      screen.getByRole("button", { name: `Edit note: ${NOTE}` }),
    ).toBeOnTheScreen();
  });

  it("is removed by saving an empty draft", async () => {
    const app = await renderEditor({ savedNote: NOTE, draft: "" });

    await pressButton(app, "Save");

    expect(getParkedLocation(app)?.note).toBe("");
  });

  it("is refused over MAX_NOTE_LENGTH", async () => {
    const app = await renderEditor({ draft: "x".repeat(MAX_NOTE_LENGTH + 1) });

    await pressButton(app, "Save");

    expect(screen.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
  });

  it("stays in the editor after a failed save", async () => {
    const app = await renderEditor();
    failSqlStatements(app, "INTO parkedLocations");

    await pressButton(app, "Save");

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue(NOTE);
  });

  it("closes without a question if it is unchanged", async () => {
    const app = await renderEditor({ savedNote: NOTE });

    await pressButton(app, "Cancel");

    expect(
      screen.getByRole("button", { name: "Find my car" }),
    ).toBeOnTheScreen();
  });

  it("keeps the draft if discarding is declined", async () => {
    const app = await renderEditor();

    await pressButton(app, "Cancel");
    await pressButton(app, "Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue(NOTE);
  });

  it("reopens with the saved text after a discard", async () => {
    const app = await renderEditor({ savedNote: "Roof" });

    await pressButton(app, "Cancel");
    await pressButton(app, "Discard");
    await pressButton(app, "Edit note: Roof");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Roof");
  });
});
