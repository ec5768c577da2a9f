import { FAVORITES } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { buzz } from '../../device/haptics';
import { useBusy } from '../../hooks/useBusy';
import { useRecords } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import { LATEST_STARRED, toggleStar } from '../../stores/favorite-store';
import { GlyphButton } from '../base';

export function StarButton({ entryId }: { entryId: string }): ReactElement {
  const t = useText();
  const [, run] = useBusy();
  const starred = useRecords(FAVORITES, LATEST_STARRED).records.some(({ refEntryId }) => refEntryId === entryId);

  const handlePress = (): void => {
    buzz('choice');
    void run(() => toggleStar(entryId));
  };

  return (
    <GlyphButton
      role="checkbox"
      aria-checked={starred}
      icon={starred ? 'star' : 'star-outline'}
      tone="white"
      label={t('library.star')}
      testID="star-btn"
      onPress={handlePress}
    />
  );
}
