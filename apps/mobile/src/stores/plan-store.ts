import {
  importPlan,
  ImportRefusal,
  openingState,
  PlanEditor,
  readPlan,
  type EditOutcome,
  type EditorState,
  type EditRefusal,
  type ImportCause,
  type PlanSource,
  type PlanStorage,
} from '@jobsite/shared/plans';
import type { Plan } from '@jobsite/shared/types';
import { createStore, type StoreApi } from 'zustand';
import { newId } from '../device/ids';
import { tell } from './messages-store';
import { runtime } from './runtime';
import { tryWriting } from './saving';

/** An open plan. Its undo steps last as long as it does. */
export interface PlanSession {
  store: StoreApi<EditorState>;
  editor: PlanEditor;
}

export function planStorage(): PlanStorage {
  const { records, files } = runtime();
  return { records, files, newId };
}

/** Null if the plan is gone. */
export async function openPlanSession(id: string, page: number): Promise<PlanSession | null> {
  const marked = await readPlan(runtime().records, id);
  if (!marked) return null;
  if (marked.unreadable > 0) tell({ key: 'storage.unreadable', values: { number: marked.unreadable }, tone: 'note' });
  const store = createStore<EditorState>(() => openingState(marked, page));
  return { store, editor: new PlanEditor(planStorage(), store) };
}

/** Tells the person of a refusal. True if there was none. */
export function isAllowed(refusal: EditRefusal | null): boolean {
  if (refusal) tell({ key: `planLayer.${refusal.reason}`, values: { name: refusal.layer }, tone: 'note' });
  return !refusal;
}

/** Whether an edit was saved. If not, the person is told why. */
export async function wasSaved(outcome: EditOutcome): Promise<boolean> {
  return (await tryWriting(() => outcome)) && isAllowed(await outcome);
}

/** The new plan, or why the file was refused. Null after telling the person that nothing could be saved. */
export async function addPlan(source: PlanSource, firstLayerName: string): Promise<Plan | ImportCause | null> {
  const outcome = importPlan(planStorage(), runtime().devices.plans.paintPage, source, firstLayerName).catch(
    (error: unknown) => (error instanceof ImportRefusal ? error.reason : Promise.reject(error)),
  );
  return (await tryWriting(() => outcome)) ? outcome : null;
}
