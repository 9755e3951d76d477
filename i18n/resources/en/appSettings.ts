export const appSettings = { title: "App settings" } as const;
