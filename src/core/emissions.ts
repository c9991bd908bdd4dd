/** The emission factor of Polish grid electricity, published by KOBiZE. */
export const GRID_CO2_KG_PER_KWH = 0.553;
