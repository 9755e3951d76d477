export const MIN_TARGET_TEMP_C = 16;
export const MAX_TARGET_TEMP_C = 30;
export const FAN_LEVELS = [0, 1, 2, 3, 4, 5] as const;

export interface ClimateSetting {
  /** In steps of 0.5. */
  targetTempC: number;
  /** 0 turns climate off. */
  fanLevel: number;
  acOn: boolean;
}

export const DEFAULT_CLIMATE_SETTING: ClimateSetting = {
  targetTempC: 21.5,
  fanLevel: 3,
  acOn: true,
};
