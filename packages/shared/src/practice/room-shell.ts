import { BENCH, CRATE, DOOR, MAT, RAMP, ROOM, SHELVES, TILE, WINDOW, type Span } from './room-plan';
import {
  disc,
  grown,
  outline,
  paint,
  paintedFace,
  rectangle,
  sidesOf,
  type Face,
  type Paint,
  type Polygon,
  type Surface,
} from './solids';

const SHADOW = '#1c2430';
const TRIM = '#fbfaf6';

const floor: Surface = (x, z) => [x, 0, z];
const ceiling: Surface = (x, z) => [x, ROOM.y[1], z];
const farWall: Surface = (x, y) => [x, y, ROOM.z[0]];
const nearWall: Surface = (x, y) => [x, y, ROOM.z[1]];
const leftWall: Surface = (z, y) => [ROOM.x[0], y, z];
const rightWall: Surface = (z, y) => [ROOM.x[1], y, z];

function floorCoats(): Paint[] {
  const tiles: Polygon[] = [];
  for (let x = ROOM.x[0]; x < ROOM.x[1] - 0.01; x += TILE) {
    for (let z = ROOM.z[0]; z < ROOM.z[1] - 0.01; z += TILE) {
      tiles.push(rectangle(floor, grown([x, x + TILE], -0.005), grown([z, z + TILE], -0.005)));
    }
  }
  const tones = ['#cfcbc2', '#c8c4bb', '#d5d1c9', '#cbc8c1'];
  const ribs = Array.from({ length: 9 }, (_, i) => MAT.x[0] + 0.2 + i * 0.1);
  return [
    ...tones.map((tone, shade) =>
      paint(
        tone,
        tiles.filter((_, i) => (i + Math.floor(i / 5)) % 4 === shade),
      ),
    ),
    // Sunlight through the two panes.
    paint(
      '#fff6d8',
      [0, 0.6].map((x) => outline(floor, [x - 0.2, -1.1, x + 0.3, -1.1, x - 0.05, 0.6, x - 0.55, 0.6])),
      0.3,
    ),
    paint('#14919b', [rectangle(floor, MAT.x, MAT.z)]),
    paint('#343b45', [rectangle(floor, grown(MAT.x, -0.05), grown(MAT.z, -0.05))]),
    paint(
      '#434c58',
      ribs.map((x) => rectangle(floor, grown([x, x], 0.02), grown(MAT.z, -0.13))),
    ),
    ...[0.09, 0.045, 0].map((spread) =>
      paint(
        SHADOW,
        [BENCH, RAMP, SHELVES, CRATE].map(({ x, z }) => rectangle(floor, grown(x, spread), grown(z, spread))),
        0.08,
      ),
    ),
  ];
}

/** Paint to waist height, a skirting board, and the shade that gathers in corners. */
function wallCoats(on: Surface, [from, to]: Span, lower: string): Paint[] {
  return [
    paint(lower, [rectangle(on, [from, to], [0, 1.02])]),
    paint(TRIM, [rectangle(on, [from, to], [0, 0.09]), rectangle(on, [from, to], [1.02, 1.05])], 0.85),
    ...[0.16, 0.07, 0.012].map((width) =>
      paint(SHADOW, [rectangle(on, [from, from + width], ROOM.y), rectangle(on, [to - width, to], ROOM.y)], 0.035),
    ),
  ];
}

function doorCoats(): Paint[] {
  const panels = (inset: number) =>
    (
      [
        [0.2, 0.85],
        [1.15, 1.92],
      ] as const
    ).map((y) => rectangle(farWall, grown(DOOR.x, -0.14 - inset), grown(y, -inset)));
  const latch = DOOR.x[1] - 0.08;
  return [
    paint(TRIM, [rectangle(farWall, grown(DOOR.x, 0.07), [0, DOOR.y[1] + 0.07])]),
    paint('#b5763c', [rectangle(farWall, DOOR.x, DOOR.y)]),
    paint('#96602f', panels(0)),
    paint('#c08449', panels(0.025)),
    paint('#30363d', [disc(farWall, latch, 1, 0.028)]),
    paint('#e3e7ea', [rectangle(farWall, [latch - 0.12, latch + 0.01], [0.99, 1.01])]),
  ];
}

function windowCoats(): Paint[] {
  const glass: Surface = (across, up) => farWall(WINDOW.x[0] + across, WINDOW.y[0] + up);
  const middle = (WINDOW.x[0] + WINDOW.x[1]) / 2;
  return [
    paint('#39424e', [rectangle(farWall, WINDOW.x, WINDOW.y)]),
    paint('#9fd2f5', [rectangle(glass, [0.05, 1.15], [0.05, 0.95])]),
    paint('#cdeafb', [rectangle(glass, [0.05, 1.15], [0.05, 0.5])]),
    paint('#ffffff', [outline(glass, [0.14, 0.68, 0.48, 0.68, 0.43, 0.75, 0.36, 0.76, 0.3, 0.81, 0.21, 0.77])]),
    paint('#9cc79a', [outline(glass, [0.05, 0.05, 1.15, 0.05, 1.15, 0.38, 0.9, 0.44, 0.5, 0.27, 0.05, 0.34])]),
    paint('#6aa56b', [outline(glass, [0.05, 0.05, 1.15, 0.05, 1.15, 0.15, 0.7, 0.17, 0.3, 0.25, 0.05, 0.2])]),
    paint('#39424e', [rectangle(farWall, grown([middle, middle], 0.02), WINDOW.y)]),
  ];
}

function toolBoardCoats(): Paint[] {
  const board: Surface = (across, up) => rightWall(across - 1.4, up + 1.2);
  return [
    paint('#8a6a42', [rectangle(board, [0, 1.3], [0, 0.8])]),
    paint('#cfa972', [rectangle(board, [0.025, 1.275], [0.025, 0.775])]),
    // A saw blade, a hammer head and a square; then the handles; then a spirit level.
    paint('#77828e', [
      outline(board, [0.14, 0.56, 0.28, 0.56, 0.2, 0.2, 0.14, 0.2]),
      outline(board, [0.42, 0.62, 0.6, 0.62, 0.64, 0.6, 0.59, 0.68, 0.42, 0.68]),
      outline(board, [0.95, 0.7, 1.2, 0.7, 1.2, 0.66, 0.99, 0.66, 0.99, 0.3, 0.95, 0.3]),
      rectangle(board, [0.775, 0.785], [0.36, 0.56]),
    ]),
    paint('#b8352c', [
      rectangle(board, [0.13, 0.29], [0.56, 0.7]),
      rectangle(board, [0.5, 0.535], [0.3, 0.62]),
      rectangle(board, [0.762, 0.798], [0.56, 0.68]),
    ]),
    paint('#f2b705', [rectangle(board, [0.35, 1.15], [0.1, 0.17])]),
    paint(
      '#3d8b45',
      [0.47, 0.75, 1.03].map((across) => disc(board, across, 0.135, 0.02)),
    ),
  ];
}

function drawingCoats(): Paint[] {
  const sheet: Surface = (across, up) => leftWall(0.5 - across, up + 1.3);
  const rooms: [Span, Span][] = [
    [
      [0.13, 0.45],
      [0.13, 0.57],
    ],
    [
      [0.465, 0.87],
      [0.13, 0.33],
    ],
    [
      [0.465, 0.87],
      [0.345, 0.57],
    ],
  ];
  return [
    paint('#1f5596', [rectangle(sheet, [0, 1], [0, 0.7])]),
    paint('#dcebfb', [rectangle(sheet, [0.11, 0.89], [0.11, 0.59])]),
    paint(
      '#2a66ad',
      rooms.map(([across, up]) => rectangle(sheet, across, up)),
    ),
  ];
}

function clockCoats(): Paint[] {
  return [
    paint('#39424e', [disc(nearWall, 0, 1.9, 0.19)]),
    paint(TRIM, [disc(nearWall, 0, 1.9, 0.165)]),
    paint('#39424e', [
      rectangle(nearWall, [-0.007, 0.007], [1.9, 2.04]),
      rectangle(nearWall, [-0.1, 0], [1.892, 1.908]),
    ]),
  ];
}

/** The floor, the walls and the ceiling, seen from inside. The floor comes first, so that walls cover its shadows. */
export function buildShell(): Face[] {
  const sides = sidesOf(ROOM);
  const inward = (side: keyof typeof sides, color: string, coats: Paint[]) =>
    paintedFace([...sides[side]].reverse(), color, coats);
  const lamps = (rim: number) =>
    [-0.9, 0.9].map((z) => rectangle(ceiling, grown([-0.6, 0.6], rim), grown([z, z], 0.1 + rim)));
  return [
    inward('bottom', '#99958c', floorCoats()),
    inward('top', '#e9e8e3', [paint('#b9bcc0', lamps(0.02)), paint('#fffef5', lamps(0))]),
    inward('back', '#efeadf', [...wallCoats(farWall, ROOM.x, '#7f9db3'), ...doorCoats(), ...windowCoats()]),
    inward('front', '#e9e4d8', [...wallCoats(nearWall, ROOM.x, '#7a98ae'), ...clockCoats()]),
    inward('left', '#dcd7cb', [...wallCoats(leftWall, ROOM.z, '#6c899e'), ...drawingCoats()]),
    inward('right', '#e0dbcf', [...wallCoats(rightWall, ROOM.z, '#708da3'), ...toolBoardCoats()]),
  ];
}
