export const HEAVY_LIFT_CAUTION =
  'A heavy lift. If you have cramps or low energy today, use less weight and keep breathing through each rep.';

export const HIGH_EFFORT_CAUTION =
  'This takes a hard brace. If you have cramps or feel drained today, choose an easier version.';
