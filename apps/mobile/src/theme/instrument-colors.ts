/** What the instruments are made of. The same in every theme, as a real one would be. */
export const INSTRUMENT_COLORS = {
  bezel: '#262626',
  rim: '#737373',
  liquid: '#c9f227',
  liquidShade: '#9ed10f',
  liquidTrue: '#52e05a',
  liquidTrueShade: '#23b83c',
  bubble: '#fcffe6',
  etching: '#101400',
  brass: '#e8b339',
  brassShade: '#ad7a12',
};
