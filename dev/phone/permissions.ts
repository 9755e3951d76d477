import type { PermissionName, PhoneStore } from "@/dev/phone/PhoneState";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

export function setPermission(
  store: PhoneStore,
  name: PermissionName,
  status: PermissionStatus,
): void {
  store.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}

/** As on Android, the second refusal blocks further prompts. */
export function answerPermissionPrompt(
  store: PhoneStore,
  name: PermissionName,
): void {
  const { permissions, promptAnswers } = store.getState();
  const status = permissions[name];
  if (status === "granted" || status === "blocked") return;
  const refusedStatus = status === "denied" ? "blocked" : "denied";
  setPermission(
    store,
    name,
    promptAnswers[name] === "allow" ? "granted" : refusedStatus,
  );
}
