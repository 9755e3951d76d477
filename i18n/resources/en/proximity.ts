export const proximity = { title: "Proximity" } as const;
