import * as v from 'valibot';

/** Ids become storage keys, so they hold no slash. */
export const idField = v.pipe(v.string(), v.regex(/^[\w.:@+-]{1,160}$/));
/** As `Date.prototype.toISOString` writes it, so that text order is time order. */
export const instantField = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/));
export const dayField = v.pipe(v.string(), v.isoDate());
export const finiteField = v.pipe(v.number(), v.finite());
/** A name in the file store: never a path. */
export const fileNameField = v.pipe(v.string(), v.regex(/^[\w-]{1,100}\.[a-z0-9]{2,5}$/));
