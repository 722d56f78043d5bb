export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

/** `system` follows the device's dark mode. */
export type AppearanceSetting = (typeof APPEARANCE_SETTINGS)[number];
