export const climate = { title: "Climate" } as const;
