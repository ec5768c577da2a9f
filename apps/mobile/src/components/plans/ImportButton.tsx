import { MAX_PLAN_MEGABYTES, MAX_PLAN_PAGES } from '@jobsite/shared/plans';
import { useState, type ReactElement } from 'react';
import { usePlanImport } from '../../hooks/usePlanImport';
import { useText } from '../../hooks/useText';
import { ActionButton, BottomPanel, Callout, PermissionHelp } from '../base';

const ORIGINS = [
  { origin: 'files', icon: 'folder-open-outline', label: 'plans.fromFiles' },
  { origin: 'library', icon: 'image-outline', label: 'common.choosePhoto' },
  { origin: 'camera', icon: 'camera-outline', label: 'common.takePhoto' },
] as const;

/** Import, with the sheet that asks from where and says why a file was refused. */
export function ImportButton({ onImported }: { onImported: (id: string) => void }): ReactElement {
  const t = useText();
  const [choosing, setChoosing] = useState(false);
  const { working, trouble, start, dismiss } = usePlanImport(onImported);

  const handleClose = (): void => {
    setChoosing(false);
    dismiss();
  };

  return (
    <>
      <ActionButton
        icon={working ? 'timer-sand' : 'plus'}
        label={t(working ? 'common.loading' : 'plans.import')}
        testID="plan-import-btn"
        disabled={working}
        onPress={() => setChoosing(true)}
      />
      {(choosing || trouble) && (
        <BottomPanel title={t('plans.import')} testID="import-panel" onClose={handleClose}>
          {trouble === 'denied' && <PermissionHelp denied="camera" />}
          {trouble && trouble !== 'denied' && (
            <Callout
              accent="red"
              testID="import-error-text"
              title={t('plans.cannotOpen')}
              text={t(`plans.${trouble}`, { limit: trouble === 'tooLarge' ? MAX_PLAN_MEGABYTES : MAX_PLAN_PAGES })}
            />
          )}
          {ORIGINS.map(({ origin, icon, label }) => (
            <ActionButton
              key={origin}
              kind="outline"
              icon={icon}
              label={t(label)}
              testID={`import-${origin}-btn`}
              onPress={() => {
                setChoosing(false);
                void start(origin);
              }}
            />
          ))}
        </BottomPanel>
      )}
    </>
  );
}
