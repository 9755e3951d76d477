export const calibration = { title: "Calibrate" } as const;
