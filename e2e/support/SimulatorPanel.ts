import { expect, type Locator, type Page } from "@playwright/test";

type PageName = "Car" | "Security" | "Phone" | "Log";

/** The panel page of each control, by its label. */
const CONTROL_PAGES = {
  "Walk away": "Car",
  "Walk up": "Car",
  Signal: "Car",
  "In range": "Car",
  Silent: "Car",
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

  constructor(private readonly page: Page) {
    this.root = page.getByRole("complementary", { name: "Simulator" });
  }

  /** Chooses the module that later calls act on, by a name such as "Module 91C7". */
  selectModule(name: string): Promise<void> {
    return this.runOnPage("Car", () => this.clickOption("Module", name));
  }

  /** Resolves with the six digits of the selected module. */
  async readPairingCode(): Promise<string> {
    const text = await this.runOnPage("Car", () =>
      this.root.getByTestId("pairing-code").innerText(),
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
  async runOnPage<Result>(
    pageName: PageName,
    action: () => Promise<Result>,
  ): Promise<Result> {
    const wasClosed = await this.openPanel();
    await this.clickOption("Page", pageName);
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
