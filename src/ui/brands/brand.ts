export type Brand = {
  name: string;
  /** The `d` attribute of one SVG path. */
  path: string;
  /** Width and height of the path's square view box. */
  viewBoxSize: number;
  fillRule: 'nonzero' | 'evenodd';
  /** Tile color, as #RRGGBB. */
  color: string;
  /** Fill of the path: white, or near-black on a light tile. */
  glyphColor: string;
};
