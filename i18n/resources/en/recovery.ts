export const recovery = { title: "Something went wrong" } as const;
