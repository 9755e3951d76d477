export const pairing = { title: "Add car" } as const;
