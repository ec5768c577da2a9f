import { exportPlanPdf, exportPlanPng, type LabelWording } from '@jobsite/shared/plans';
import { causeOfFailure } from '@jobsite/shared/records';
import type { ReactElement } from 'react';
import { shareFile } from '../../device/share-file';
import { useText } from '../../hooks/useText';
import { tell } from '../../stores/messages-store';
import type { PlanSession } from '../../stores/plan-store';
import { runtime } from '../../stores/runtime';
import { ActionButton, BottomPanel, Txt } from '../base';

interface ExportPanelProps {
  session: PlanSession;
  wording: LabelWording;
  onClose: () => void;
}

export function ExportPanel({ session, wording, onClose }: ExportPanelProps): ReactElement {
  const t = useText();

  const handleExport = async (extension: 'pdf' | 'png'): Promise<void> => {
    const state = session.store.getState();
    const { plan, page } = state;
    const { files, devices } = runtime();
    const means = { ...devices.plans, files, wording };
    try {
      if (extension === 'pdf') {
        const bytes = await exportPlanPdf(state, means);
        await shareFile({ title: plan.name, extension, mimeType: 'application/pdf', bytes });
      } else {
        const title = plan.pages.length > 1 ? `${plan.name} (${page})` : plan.name;
        await shareFile({ title, extension, mimeType: 'image/png', bytes: await exportPlanPng(state, page, means) });
      }
      onClose();
    } catch (error) {
      tell({ key: causeOfFailure(error) === 'full' ? 'storage.full' : 'plans.exportFailed', tone: 'failed' });
    }
  };

  return (
    <BottomPanel title={t('common.export')} testID="export-panel" onClose={onClose}>
      <Txt tone="secondary">{t('plans.exportHelp')}</Txt>
      <ActionButton
        icon="file-pdf-box"
        label={t('plans.exportPdf')}
        testID="export-pdf-btn"
        onPress={() => handleExport('pdf')}
      />
      <ActionButton
        kind="outline"
        icon="image-outline"
        label={t('plans.exportPng')}
        testID="export-png-btn"
        onPress={() => handleExport('png')}
      />
    </BottomPanel>
  );
}
