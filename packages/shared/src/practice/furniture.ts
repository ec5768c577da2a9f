import { BENCH, CRATE, RAMP, SHELVES, type Extent, type Span } from './room-plan';
import { box, grown, paint, rectangle, wedge, type Solid, type Surface } from './solids';

const TIMBER = '#e2b878';
const GRAIN = '#c99a58';
const STEEL = '#46566a';

const frontOf =
  (extent: Extent): Surface =>
  (x, y) => [x, y, extent.z[1]];
const topOf =
  (extent: Extent): Surface =>
  (x, z) => [x, extent.y[1], z];
const ends = ([from, to]: Span, width: number): Span[] => [
  [from, from + width],
  [to - width, to],
];
const lineAt = (at: number, width: number): Span => grown([at, at], width / 2);

function carton(extent: Extent): Solid {
  const tape = lineAt((extent.x[0] + extent.x[1]) / 2, 0.05);
  const flap: Span = [extent.y[1] - 0.08, extent.y[1]];
  return box(extent, '#c79b62', {
    top: [paint('#ecdab4', [rectangle(topOf(extent), tape, extent.z)])],
    front: [paint('#ecdab4', [rectangle(frontOf(extent), tape, flap)])],
  });
}

function workbench(): Solid[] {
  const top: Extent = { ...BENCH, y: [BENCH.y[1] - 0.05, BENCH.y[1]] };
  const depth = grown(BENCH.z, -0.04);
  const left = BENCH.x[0] + 0.05;
  const drawers: Extent = { x: [BENCH.x[1] - 0.6, BENCH.x[1] - 0.05], y: [0, top.y[0]], z: depth };
  const fronts = [0.08, 0.33, 0.58];
  const shelf: Span = [left + 0.06, drawers.x[0]];
  const seams = [0.15, 0.3, 0.45].map((from) => rectangle(topOf(top), top.x, lineAt(top.z[0] + from, 0.008)));
  return [
    box(top, TIMBER, { top: [paint(GRAIN, seams)] }),
    ...ends(depth, 0.06).map((z) => box({ x: [left, shelf[0]], y: drawers.y, z }, STEEL)),
    box({ x: shelf, y: [0.18, 0.21], z: depth }, GRAIN),
    box(drawers, STEEL, {
      front: [
        paint(
          '#2f74d0',
          fronts.map((y) => rectangle(frontOf(drawers), grown(drawers.x, -0.025), [y, y + 0.23])),
        ),
        paint(
          '#f2f5f7',
          fronts.map((y) => rectangle(frontOf(drawers), grown(drawers.x, -0.17), lineAt(y + 0.17, 0.02))),
        ),
      ],
    }),
    carton({ x: [left + 0.15, left + 0.55], y: [0.21, 0.49], z: grown(depth, -0.07) }),
    box({ x: [left + 0.68, left + 1.02], y: [0.21, 0.37], z: grown(depth, -0.06) }, '#3f8f5a'),
  ];
}

function toolbox(): Solid[] {
  const body: Extent = { x: [0, 0.45], y: [BENCH.y[1], BENCH.y[1] + 0.17], z: [-1.92, -1.7] };
  const lid = body.y[1] - 0.05;
  return [
    box(body, '#dc3a2f', {
      front: [
        paint('#8f1f18', [rectangle(frontOf(body), body.x, lineAt(lid, 0.008))]),
        paint(
          '#e8ecef',
          [0.09, 0.36].map((x) => rectangle(frontOf(body), lineAt(x, 0.035), lineAt(lid, 0.05))),
        ),
      ],
    }),
    box({ x: [0.14, 0.31], y: [body.y[1], body.y[1] + 0.025], z: [-1.825, -1.795] }, '#2b3038'),
  ];
}

function shelves(): Solid[] {
  const inner = grown(SHELVES.z, -0.03);
  const x = grown(SHELVES.x, -0.04);
  const standing = (level: number, from: number, width: number, height: number): Extent => ({
    x,
    y: [level, level + height],
    z: [inner[0] + from, inner[0] + from + width],
  });
  return [
    ...ends(SHELVES.z, 0.03).map((z) => box({ ...SHELVES, z }, GRAIN)),
    ...[0.12, 0.68, 1.24, 1.8].map((y) => box({ x: SHELVES.x, y: [y - 0.03, y], z: inner }, TIMBER)),
    carton(standing(0.12, 0.08, 0.5, 0.36)),
    box(standing(0.68, 0.08, 0.26, 0.18), '#f2b705'),
    box(standing(0.68, 0.39, 0.26, 0.18), '#2f74d0'),
    box(standing(0.68, 0.7, 0.26, 0.18), '#dc3a2f'),
    carton(standing(1.24, 0.5, 0.42, 0.3)),
  ];
}

function ramp(): Solid {
  const slope: Surface = (x, share) => [x, RAMP.y[1] * share, RAMP.z[1] + (RAMP.z[0] - RAMP.z[1]) * share];
  const grips = [0.15, 0.38, 0.62, 0.85].map((share) => rectangle(slope, grown(RAMP.x, -0.06), lineAt(share, 0.04)));
  return wedge(RAMP, TIMBER, [paint('#4a4f57', grips)]);
}

/** No two of these overlap, which the depth order relies on. */
export function buildFurniture(): Solid[] {
  return [...workbench(), ...toolbox(), ...shelves(), ramp(), carton(CRATE)];
}
