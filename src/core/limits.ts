/** Inclusive bounds. */
export type Range = {
  min: number;
  max: number;
};

// The server enforces the same limits.
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PERSON_NAME_LENGTH = 100;
export const MAX_CODE_LENGTH = 32;
export const PASSWORD_LENGTH: Range = { min: 8, max: 128 };

export const AREA_M2: Range = { min: 5, max: 2000 };
export const HOT_WATER_USER_COUNT: Range = { min: 0, max: 20 };
export const ANNUAL_CONSUMPTION_KWH: Range = { min: 500, max: 200_000 };
export const TILT_DEGREES: Range = { min: 0, max: 90 };
export const ROOM_NAME_LENGTH: Range = { min: 1, max: 40 };
export const AC_ROOM_COUNT: Range = { min: 1, max: 5 };
export const HEATING_ROOM_COUNT: Range = { min: 1, max: 30 };
