import {readFileSync} from 'node:fs';
import simpleIcons from 'simple-icons/icons.json';
import type {Brand} from '../../src/ui/brands/brand';

export const ICON_SETS = ['simple-icons', 'bootstrap-icons'] as const;

export type Icon = Pick<Brand, 'path' | 'viewBoxSize' | 'fillRule'> & {color?: string};

/** A longer path has more detail than a 40 pt tile shows, and only enlarges the bundle. */
const MAX_PATH_LENGTH = 5200;

function readSimpleIconColor(slug: string): string {
  const metadata = simpleIcons.find(icon => icon.slug === slug);
  if (metadata === undefined) {
    throw new Error(`simple-icons has no icon "${slug}".`);
  }
  if (metadata.license !== undefined && metadata.license.type !== 'CC0-1.0') {
    throw new Error(`Icon "${slug}" has license ${metadata.license.type}; expected CC0-1.0.`);
  }
  return `#${metadata.hex}`;
}

/** Reads icon `slug` as one path. Throws if it has its own license or exceeds `MAX_PATH_LENGTH`. */
export function readIcon(iconSet: (typeof ICON_SETS)[number], slug: string): Icon {
  const color = iconSet === 'simple-icons' ? readSimpleIconColor(slug) : undefined;
  const svg = readFileSync(`node_modules/${iconSet}/icons/${slug}.svg`, 'utf8');
  const viewBoxSize = /viewBox="0 0 (\d+) \1"/.exec(svg)?.[1];
  if (viewBoxSize === undefined) {
    throw new Error(`Icon "${slug}" has no square viewBox.`);
  }
  // "M0 0" resets the current point, because a path may start with a relative move.
  const path = Array.from(svg.matchAll(/ d="([^"]+)"/g), match => match[1]).join('M0 0');
  if (path.length > MAX_PATH_LENGTH) {
    throw new Error(`Icon "${slug}" has path length ${path.length}; limit ${MAX_PATH_LENGTH}.`);
  }
  const fillRule = svg.includes('fill-rule="evenodd"') ? 'evenodd' : 'nonzero';
  return {path, viewBoxSize: Number(viewBoxSize), fillRule, color};
}
