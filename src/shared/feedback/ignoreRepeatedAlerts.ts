import type { System } from '@/lib/services/system';

/**
 * Returns `system` with one rule added: an alert that is already open is not shown again. A repeated
 * confirmation resolves to false, so a double tap asks once and acts once.
 */
export function ignoreRepeatedAlerts(system: System): System {
  const openAlertKeys = new Set<string>();

  async function presentOnce<Result>(
    key: string,
    present: () => Promise<Result>,
  ): Promise<Result | undefined> {
    if (openAlertKeys.has(key)) return undefined;
    openAlertKeys.add(key);
    return present().finally(() => openAlertKeys.delete(key));
  }

  return {
    ...system,
    showAlert: (title, message) =>
      presentOnce(title + message, () => system.showAlert(title, message)),
    async requestConfirmation(confirmation) {
      const key = confirmation.title + confirmation.message;
      return (await presentOnce(key, () => system.requestConfirmation(confirmation))) ?? false;
    },
  };
}
