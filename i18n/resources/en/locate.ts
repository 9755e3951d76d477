export const locate = { title: "Locate" } as const;
