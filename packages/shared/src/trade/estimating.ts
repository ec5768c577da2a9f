/** What the calculators start from, in SI. There is no metric bag yield: people read it off the bag. */
export const TRADE_DEFAULTS = {
  /** 0.30, 0.45 and 0.60 ft³. */
  bag40lbM3: 0.0084950539776,
  bag60lbM3: 0.0127425809664,
  bag80lbM3: 0.0169901079552,
  /** 4 × 8 and 4 × 12 ft. */
  drywall4x8M2: 2.97289728,
  drywall4x12M2: 4.45934592,
  /** 16 in. */
  studSpacingM: 0.4064,
  /** 20 Btu/h a square foot, 600 for each person over two, and 4,000 for a kitchen. */
  coolingWPerM2: 63.0918149,
  coolingPerPersonW: 175.8426421,
  coolingKitchenW: 1172.2842807,
  /** 350 ft² a US gallon. */
  paintM2PerLitre: 8.59,
};
