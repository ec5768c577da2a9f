export const MAX_PLAN_MEGABYTES = 50;
export const MAX_PLAN_PAGES = 1000;

export type ImportCause = 'tooLarge' | 'tooManyPages' | 'damaged' | 'password' | 'wrongKind';

/** A file that cannot become a plan. */
export class ImportRefusal extends Error {
  constructor(readonly reason: ImportCause) {
    super(`Couldn't open this file: ${reason}`);
  }
}
