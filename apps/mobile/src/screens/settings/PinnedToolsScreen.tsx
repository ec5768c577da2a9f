import { KIT_TOOLS } from '@jobsite/shared/tools';
import { TOOL_GROUPS } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { Panel, ScreenFrame, TickRow } from '../../components/base';
import { useText } from '../../hooks/useText';
import { togglePinned, useSettingsStore } from '../../stores/settings-store';

export default function PinnedToolsScreen(): ReactElement {
  const t = useText();
  const pinned = useSettingsStore((state) => state.settings.pinnedToolIds);

  return (
    <ScreenFrame title={t('settings.pinnedTools')} testID="pinned-tools-screen">
      {TOOL_GROUPS.map((group) => (
        <Panel key={group} title={t(`toolGroup.${group}`)}>
          {KIT_TOOLS.filter((tool) => tool.group === group && tool.pinnable).map((tool) => (
            <TickRow
              key={tool.id}
              testID={`pinned-${tool.id}-btn`}
              label={t(tool.name)}
              ticked={pinned.includes(tool.id)}
              onChange={() => togglePinned(tool.id)}
            />
          ))}
        </Panel>
      ))}
    </ScreenFrame>
  );
}
