export const HEAVY_LOAD_CAUTION =
  'Heavy lifting raises the pressure in your belly. If you have cramps or feel drained, go lighter today.';
