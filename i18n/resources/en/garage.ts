export const garage = { title: "Garage" } as const;
