import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OverlayState {
  /** What lies over the screens, the lowest first. */
  layers: ReadonlyMap<string, ReactNode>;
  /** The places that can draw them. The last one does. */
  hosts: readonly string[];
}

export const useOverlayStore = create<OverlayState>(() => ({ layers: new Map(), hosts: [] }));

/** Null takes the layer away. */
export function setOverlayLayer(id: string, node: ReactNode): void {
  const layers = new Map(useOverlayStore.getState().layers);
  if (node === null) layers.delete(id);
  else layers.set(id, node);
  useOverlayStore.setState({ layers });
}
