import type { ReactElement } from 'react';
import type { LibraryLoad } from '../../hooks/useLibrary';
import { useText } from '../../hooks/useText';
import { ActionButton, Vacancy, Waiting } from '../base';

/** Stands in for content until the library has loaded. */
export function LibraryWait({ load }: { load: LibraryLoad }): ReactElement {
  const t = useText();
  if (load.status !== 'failed') return <Waiting />;
  return (
    <Vacancy icon="book-alert-outline" title={t('library.loadFailed')}>
      <ActionButton label={t('common.retry')} testID="library-retry-btn" onPress={load.reload} />
    </Vacancy>
  );
}
