import type { Translate } from '@jobsite/shared/i18n';
import type { KitTool } from '@jobsite/shared/tools';
import { buzz } from '../../device/haptics';
import { tell } from '../../stores/messages-store';
import { togglePinned, useSettingsStore } from '../../stores/settings-store';

/** Pins or unpins a tool, says which, and offers to take it back: a long press is easily made by accident. */
export async function togglePinAloud(tool: KitTool, t: Translate): Promise<void> {
  if (!tool.pinnable) return;
  buzz('longPress');
  if (!(await togglePinned(tool.id))) return;
  const pinned = useSettingsStore.getState().settings.pinnedToolIds.includes(tool.id);
  tell({
    key: pinned ? 'home.nowPinned' : 'home.nowUnpinned',
    values: { name: t(tool.name) },
    action: { key: 'common.undo', onPress: () => void togglePinned(tool.id) },
  });
}
