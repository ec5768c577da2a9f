import { FAVORITES } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { ActionButton, CardList, ScreenFrame, Vacancy } from '../../components/base';
import { EntryRow } from '../../components/library/EntryRow';
import { LibraryWait } from '../../components/library/LibraryWait';
import { useLibrary } from '../../hooks/useLibrary';
import { useRecords } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import { LATEST_STARRED } from '../../stores/favorite-store';
import { goTo } from '../../stores/router';

export default function StarredScreen(): ReactElement {
  const t = useText();
  const load = useLibrary();
  const stars = useRecords(FAVORITES, LATEST_STARRED);
  const { library } = load;
  const ids = [...new Set(stars.records.map(({ refEntryId }) => refEntryId))];

  return (
    <ScreenFrame title={t('toolName.favorites')} testID="favorites-screen" scrolls={false}>
      {library ? (
        <CardList
          collection={stars}
          data={ids.flatMap((id) => library.find(id) ?? [])}
          keyExtractor={({ id }) => id}
          renderItem={(entry) => <EntryRow entry={entry} kind="mixed" />}
          empty={
            <Vacancy icon="star-outline" title={t('library.noFavorites')} text={t('library.noFavoritesHint')}>
              <ActionButton
                label={t('library.browse')}
                testID="browse-reference-btn"
                onPress={() => goTo({ screen: 'ToolGroup', params: { group: 'reference' } })}
              />
            </Vacancy>
          }
        />
      ) : (
        <LibraryWait load={load} />
      )}
    </ScreenFrame>
  );
}
