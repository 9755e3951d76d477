import { describe, expect, it, vi } from "vitest";
import { system } from "@/i18n/resources/en/system";
import { createAuthenticator } from "@/infrastructure/device/createAuthenticator";

function createFixture() {
  const library = {
    SecurityLevel: { NONE: 0, SECRET: 1 },
    getEnrolledLevelAsync: vi.fn(),
    authenticateAsync: vi.fn(),
  };
  return {
    library,
    authenticator: createAuthenticator(library, system.authentication),
  };
}

describe("createAuthenticator", () => {
  it.each([
    [{ success: true }, "confirmed"],
    [{ success: false, error: "user_cancel" }, "cancelled"],
    [{ success: false, error: "passcode_not_set" }, "unavailable"],
    [{ success: false, error: "not_enrolled" }, "unavailable"],
    [{ success: false, error: "lockout" }, "failed"],
  ])("maps %j to %s", async (libraryResult, expectedResult) => {
    const { library, authenticator } = createFixture();
    library.authenticateAsync.mockResolvedValue(libraryResult);

    const result = await authenticator.authenticateOwner("startEngine");

    expect(result).toBe(expectedResult);
  });

  it("maps a rejection to failed", async () => {
    const { library, authenticator } = createFixture();
    library.authenticateAsync.mockRejectedValue(new Error("no activity"));

    const result = await authenticator.authenticateOwner("startEngine");

    expect(result).toBe("failed");
  });

  it("is available with only a passcode", async () => {
    const { library, authenticator } = createFixture();

    library.getEnrolledLevelAsync.mockResolvedValue(
      library.SecurityLevel.SECRET,
    );

    expect(await authenticator.isAvailable()).toBe(true);
  });
});
