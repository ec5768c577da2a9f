import type { FoundEntry, SearchResults } from '@jobsite/shared/search';
import type { ResultType } from '@jobsite/shared/types';
import { showNumber } from '@jobsite/shared/units';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { GAP } from '../../theme';
import { Choices } from '../base';
import { FoundRow } from './FoundRow';
import { GroupHeading } from './GroupHeading';
import { RESULT_LOOKS } from './result-badges';

interface FoundListProps {
  results: SearchResults;
  onChoose: (type: ResultType | undefined) => void;
  onOpen: (entry: FoundEntry) => void;
  onMore: () => void;
}

type Line = { entry: FoundEntry } | { type: ResultType; count: number; cut: boolean };

const NO_ANCHORING = { disabled: true };
const kindOf = (line: Line): string => ('entry' in line ? 'entry' : 'heading');

/** Filter chips over the groups. It is drawn again only when the results change, not at each keystroke. */
export const FoundList = memo(function FoundList({ results, onChoose, onOpen, onMore }: FoundListProps): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const list = useRef<FlashListRef<Line>>(null);
  const { groups, listed, query } = results;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query.text, listed]);

  const counted = (name: string, count: number): string => `${name} (${showNumber(count, locale, 0)})`;
  const total = groups.reduce((sum, { count }) => sum + count, 0);
  const lines = groups.flatMap(({ type, count, entries }): Line[] => [
    ...(entries.length > 0 && (!listed || groups.length === 1)
      ? [{ type, count, cut: !listed && count > entries.length }]
      : []),
    ...entries.map((entry) => ({ entry })),
  ]);

  const renderLine = (line: Line): ReactElement => {
    if ('entry' in line) return <FoundRow entry={line.entry} query={query} onOpen={onOpen} />;
    const name = t(RESULT_LOOKS[line.type].name);
    if (!line.cut) return <GroupHeading title={counted(name, line.count)} />;
    const label = t('search.showAll', { number: showNumber(line.count, locale, 0) });
    return (
      <GroupHeading
        title={name}
        action={{ label, testID: `show-all-${line.type}-btn`, onPress: () => onChoose(line.type) }}
      />
    );
  };

  return (
    <>
      {groups.length > 1 && (
        <View style={styles.chips}>
          <Choices
            layout="chips"
            label={t('search.filter')}
            testID="filter"
            value={listed ?? 'all'}
            options={[
              { value: 'all' as const, label: counted(t('common.all'), total) },
              ...groups.map(({ type, count }) => ({ value: type, label: counted(t(RESULT_LOOKS[type].name), count) })),
            ]}
            onChange={(value) => onChoose(value === 'all' ? undefined : value)}
          />
        </View>
      )}
      <FlashList
        ref={list}
        testID="result-list"
        aria-label={t('search.found', { number: showNumber(total, locale, 0) })}
        data={lines}
        getItemType={kindOf}
        renderItem={({ item }) => <View style={styles.line}>{renderLine(item)}</View>}
        drawDistance={50}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={styles.content}
        onEndReached={
          groups.some(({ type, count, entries }) => type === listed && count > entries.length) ? onMore : null
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  chips: { paddingStart: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.xs },
  content: { paddingTop: GAP.xs, paddingBottom: GAP.md },
  line: { paddingHorizontal: GAP.lg, paddingVertical: GAP.xs },
});
