import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfViewer } from '../device/plans/pdf-viewer.types';
import { openPlanSession, wasSaved, type PlanSession } from '../stores/plan-store';
import { runtime } from '../stores/runtime';
import { useText } from './useText';

/** Undefined while it loads, and null if the plan is gone or cannot be read. */
export function usePlanSession(id: string, page: number): PlanSession | null | undefined {
  const t = useText();
  const [session, setSession] = useState<PlanSession | null>();

  const show = useEffectEvent((opened: PlanSession | null) => {
    setSession(opened);
    // Only a damaged record leaves a plan without a layer.
    if (opened?.store.getState().layers.length === 0) {
      void wasSaved(opened.editor.addLayer(t('planLayer.numbered', { number: 1 })));
    }
  });

  useEffect(() => {
    let wanted = true;
    void openPlanSession(id, page)
      .catch(() => null)
      .then((opened) => wanted && show(opened));
    return () => {
      wanted = false;
    };
  }, [id, page]);

  return session;
}

/** Undefined while it opens, and null if the file cannot be opened. */
export function usePdfViewer(file: string): PdfViewer | null | undefined {
  const [viewer, setViewer] = useState<PdfViewer | null>();

  useEffect(() => {
    const { files, devices } = runtime();
    let wanted = true;
    const opening = files
      .read(file)
      .then(devices.plans.openPdfViewer)
      .catch(() => null);
    void opening.then((opened) => wanted && setViewer(opened));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.close());
    };
  }, [file]);

  return viewer;
}
