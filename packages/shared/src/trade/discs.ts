const RIM_METRES_PER_SECOND = 80;

/** The speed at which a disc's rim reaches its usual limit, rounded down. The marking on a disc overrides it. */
export const GRINDER_DISCS = [100, 115, 125, 150, 180, 230].map((diameterMm) => ({
  diameterMm,
  rpm: Math.floor((RIM_METRES_PER_SECOND * 60_000) / (Math.PI * diameterMm) / 50) * 50,
}));
