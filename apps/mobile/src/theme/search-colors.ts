/** Behind a match in the light theme: a highlighter's yellow, which the amber tint is too faint for in sunlight. */
export const MATCH_GROUND = '#ffe58f';
