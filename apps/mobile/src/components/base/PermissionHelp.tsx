import type { ReactElement, ReactNode } from 'react';
import { openSystemSettings } from '../../device/system-settings';
import { useText } from '../../hooks/useText';
import { tell } from '../../stores/messages-store';
import { ActionButton } from './ActionButton';
import { Vacancy } from './Vacancy';

interface PermissionHelpProps {
  denied: 'camera' | 'microphone';
  /** More buttons. */
  children?: ReactNode;
}

export function OpenSettingsButton(): ReactElement {
  const t = useText();

  const handlePress = async (): Promise<void> => {
    if (!(await openSystemSettings())) tell({ key: 'permission.browserSettings', tone: 'note' });
  };

  return (
    <ActionButton icon="cog" label={t('permission.openSettings')} testID="open-settings-btn" onPress={handlePress} />
  );
}

/** Says what a denied permission is for, and where to allow it. */
export function PermissionHelp({ denied, children }: PermissionHelpProps): ReactElement {
  const t = useText();
  return (
    <Vacancy
      icon={`${denied}-off`}
      title={t(`permission.${denied}Title`)}
      text={t(`permission.${denied}`)}
      testID="permission-help"
    >
      <OpenSettingsButton />
      {children}
    </Vacancy>
  );
}
