import { expect, type Locator, type Page } from "@playwright/test";

type PageName = "Link" | "Car" | "Security" | "Phone";

/** The panel page of each control, by its label. */
const CONTROL_PAGES = {
  "Walk away": "Link",
  "Walk up": "Link",
  Signal: "Link",
  "In range": "Link",
  Silent: "Link",
  Battery: "Car",
  Interior: "Car",
  "Fuel sensor": "Car",
  Fuel: "Car",
  Ignition: "Car",
  Engine: "Car",
  Locked: "Car",
  "Door open": "Car",
  "Not in park": "Car",
  "Send bad_auth": "Security",
  "Corrupt next frame": "Security",
  "Power cycle": "Security",
  "Reset module": "Security",
  "App in background": "Phone",
  "Map offline": "Phone",
  "Battery optimisation": "Phone",
  Bluetooth: "Phone",
  "Next authentication": "Phone",
  Position: "Phone",
  Accuracy: "Phone",
  Heading: "Phone",
  "Location services": "Phone",
  "Precise location": "Phone",
  Location: "Phone",
  "Background location": "Phone",
  Notifications: "Phone",
  "Allow Bluetooth": "Phone",
  "Allow location": "Phone",
  "Allow background location": "Phone",
  "Allow notifications": "Phone",
} as const satisfies Record<string, PageName>;

type ControlName = keyof typeof CONTROL_PAGES;

/** Drives the simulator panel. At phone width each method opens the panel and closes it again. */
export class SimulatorPanel {
  readonly root: Locator;
  /** Shows the selected module's pairing code and its car's true state. */
  readonly selectedModule: Locator;
  /** Newest first, each with a label such as "lock, manual, ok, seq 2". */
  readonly commandLogRows: Locator;

  constructor(private readonly page: Page) {
    this.root = page.getByRole("complementary", { name: "Simulator" });
    this.selectedModule = this.getSection("Modules").getByRole("radio", {
      checked: true,
    });
    this.commandLogRows = this.getSection("Command log").getByLabel("seq");
  }

  getSection(name: string): Locator {
    return this.root.getByRole("region", { name });
  }

  /** The command log's rows whose label starts with `prefix`, such as "lock, manual". */
  getLogRows(prefix: string): Locator {
    return this.getSection("Command log").getByLabel(new RegExp(`^${prefix}`));
  }

  /** Chooses the module that later calls act on, by a name such as "Module 91C7". */
  selectModule(name: string): Promise<void> {
    return this.runInPanel(() =>
      this.root.getByRole("radio", { name }).check(),
    );
  }

  /** Resolves with the six digits of the selected module. */
  async readPairingCode(): Promise<string> {
    const text = await this.runInPanel(() =>
      this.selectedModule.getByText(/^\d{3} \d{3}$/).innerText(),
    );
    return text.replace(" ", "");
  }

  setSwitch(name: ControlName, isOn: boolean): Promise<void> {
    return this.runOnPage(CONTROL_PAGES[name], () =>
      this.root.getByRole("switch", { name, exact: true }).setChecked(isOn),
    );
  }

  selectOption(name: ControlName, optionName: string): Promise<void> {
    return this.runOnPage(CONTROL_PAGES[name], () =>
      this.clickOption(name, optionName),
    );
  }

  pressButton(name: ControlName): Promise<void> {
    return this.runOnPage(CONTROL_PAGES[name], () =>
      this.root.getByRole("button", { name }).click(),
    );
  }

  /** Steps until the value reaches `target`, and fails if `target` is between two steps. */
  setStepper(name: ControlName, target: number): Promise<void> {
    const value = this.root.getByRole("slider", { name, exact: true });
    const readDirection = async () =>
      Math.sign(target - Number(await value.innerText()));

    return this.runOnPage(CONTROL_PAGES[name], async () => {
      const direction = await readDirection();
      if (direction === 0) return;
      const button = this.root.getByRole("button", {
        name: `${direction > 0 ? "Increase" : "Decrease"} ${name}`,
        exact: true,
      });
      while ((await readDirection()) === direction) await button.click();
      expect(Number(await value.innerText())).toBe(target);
    });
  }

  /** Runs `action` while the panel shows `pageName`. */
  runOnPage(pageName: PageName, action: () => Promise<void>): Promise<void> {
    return this.runInPanel(async () => {
      await this.clickOption("Page", pageName);
      await action();
    });
  }

  private async runInPanel<Result>(
    action: () => Promise<Result>,
  ): Promise<Result> {
    const wasClosed = await this.openPanel();
    const result = await action();
    if (wasClosed)
      await this.root.getByRole("button", { name: "Close simulator" }).click();
    return result;
  }

  /** Resolves with whether the panel was closed before. */
  async openPanel(): Promise<boolean> {
    const handle = this.page.getByRole("button", {
      name: "Simulator",
      exact: true,
    });
    await handle.or(this.root).waitFor();
    const isClosed = await handle.isVisible();
    if (isClosed) await handle.click();
    return isClosed;
  }

  private clickOption(groupName: string, name: string): Promise<void> {
    return this.root
      .getByRole("radiogroup", { name: groupName, exact: true })
      .getByRole("radio", { name, exact: true })
      .check();
  }
}
