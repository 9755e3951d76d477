export const vehicleSettings = { title: "Vehicle settings" } as const;
