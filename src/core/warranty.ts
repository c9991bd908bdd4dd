type Warranty = {
  isActive: boolean;
  /** The share of the warranty period that is left, from 0 to 1. */
  remainingShare: number;
};

/** All three dates are `YYYY-MM-DD`. The warranty includes its last day. */
export function getWarranty(installedOn: string, warrantyUntil: string, today: string): Warranty {
  const totalMs = Date.parse(warrantyUntil) - Date.parse(installedOn);
  const remainingMs = Date.parse(warrantyUntil) - Date.parse(today);

  return {
    isActive: today <= warrantyUntil,
    remainingShare: remainingMs > 0 ? Math.min(1, remainingMs / totalMs) : 0,
  };
}
