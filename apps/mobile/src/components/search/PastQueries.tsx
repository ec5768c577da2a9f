import { removeRecord } from '@jobsite/shared/records';
import { PAST_QUERIES, type PastQuery } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import { latestFirst } from '../../stores/collection-store';
import { ask } from '../../stores/messages-store';
import { saveChanges } from '../../stores/saving';
import { CardList, Glyph, RowLink, Vacancy } from '../base';
import { CategoryPills } from './CategoryPills';
import { GroupHeading } from './GroupHeading';

const LATEST = latestFirst<PastQuery>(({ createdAt }) => createdAt);

/** What an empty search box shows: the history or, without one, what can be searched. */
export function PastQueries({ onPick }: { onPick: (text: string) => void }): ReactElement {
  const t = useText();
  const { records, ...collection } = useRecords(PAST_QUERIES, LATEST);

  const handleClear = async (): Promise<void> => {
    const sure = await ask({ title: t('search.clearHistoryTitle'), confirm: t('settings.clearHistory') });
    if (sure) await saveChanges(...records.map((query) => removeRecord(PAST_QUERIES, query)));
  };

  return (
    <CardList
      data={records}
      collection={collection}
      keyExtractor={({ id }) => id}
      header={
        records.length > 0 && (
          <GroupHeading
            title={t('search.history')}
            action={{ label: t('common.clear'), testID: 'clear-searches-btn', onPress: () => void handleClear() }}
          />
        )
      }
      renderItem={({ text, viaVoice }) => (
        <RowLink
          testID="past-query-btn"
          title={text}
          leading={<Glyph name={viaVoice ? 'microphone-outline' : 'history'} tone="hint" />}
          onPress={() => onPick(text)}
        />
      )}
      empty={
        <Vacancy icon="magnify" title={t('search.startTitle')} text={t('search.startBody')} testID="search-start">
          <CategoryPills />
        </Vacancy>
      }
    />
  );
}
