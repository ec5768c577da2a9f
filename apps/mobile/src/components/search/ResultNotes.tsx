import { LONGEST_QUERY, type SearchResults } from '@jobsite/shared/search';
import { showNumber } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { appSearch } from '../../stores/search-store';
import { ActionButton, Callout, Txt } from '../base';

/** Whatever makes the results other than those of the very text that was typed. */
export function ResultNotes({ results }: { results: SearchResults }): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const { corrected, query, partial, stalled, groups } = results;

  return (
    <>
      {corrected !== undefined && (
        <Txt kind="label" role="status" testID="corrected-text">
          {t('search.corrected', { text: corrected })}
        </Txt>
      )}
      {query.cut && (
        <Txt kind="caption" tone="secondary" testID="cut-text">
          {t('search.cut', { number: showNumber(LONGEST_QUERY, locale, 0) })}
        </Txt>
      )}
      {partial && stalled && (
        <Callout accent="amber" text={t('search.stalled')} testID="stalled-notice">
          <ActionButton kind="outline" label={t('common.retry')} onPress={() => appSearch().index.update()} />
        </Callout>
      )}
      {partial && !stalled && groups.length > 0 && (
        <Txt kind="caption" tone="secondary" role="status" testID="updating-text">
          {t('search.updating')}
        </Txt>
      )}
    </>
  );
}
