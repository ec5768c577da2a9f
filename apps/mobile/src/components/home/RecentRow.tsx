import { findTool } from '@jobsite/shared/tools';
import { HISTORY } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import { LATEST_OPENED } from '../../stores/history-store';
import { goTo } from '../../stores/router';
import { GAP, TOOL_GLYPHS } from '../../theme';
import { Pill, Txt } from '../base';
import { togglePinAloud } from './pinning';

export function RecentRow(): ReactElement {
  const t = useText();
  const { records, status } = useRecords(HISTORY, LATEST_OPENED);

  if (records.length === 0) {
    return (
      <Txt tone="secondary" testID="recent-empty-text">
        {status === 'loading' ? ' ' : t('home.recentEmpty')}
      </Txt>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {records.map(({ id, kind, refId, label }) => {
        const tool = kind === 'tool' ? findTool(refId) : undefined;
        return (
          <Pill
            key={id}
            testID={`recent-${refId}-btn`}
            icon={tool ? TOOL_GLYPHS[tool.id] : 'book-open-variant'}
            label={tool ? t(tool.name) : label}
            onPress={() => goTo(tool?.destination ?? { screen: 'LibraryEntry', params: { id: refId } })}
            onLongPress={tool && (() => togglePinAloud(tool, t))}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GAP.lg },
  row: { gap: GAP.sm, paddingHorizontal: GAP.lg },
});
