import * as v from 'valibot';
import { finiteField } from './fields';

/** What was measured in AR, free of any session: enough to work out every figure and its ± again. */
export const outlineSchema = v.object({
  points: v.array(v.object({ p: v.tuple([finiteField, finiteField, finiteField]) })),
  closed: v.boolean(),
});
export type Outline = v.InferOutput<typeof outlineSchema>;

export type ArRoutes = { ArMeasure: undefined };
