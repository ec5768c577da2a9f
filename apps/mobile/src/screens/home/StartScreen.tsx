import { TOOL_GROUPS } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph, RowLink, ScreenFrame, SectionTitle, Tap, Txt } from '../../components/base';
import { ArFeatureCard } from '../../components/home/ArFeatureCard';
import { PinnedGrid } from '../../components/home/PinnedGrid';
import { RecentRow } from '../../components/home/RecentRow';
import { lookStyles } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { goTo } from '../../stores/router';
import { CORNER, GAP, GROUP_BADGES } from '../../theme';

export default function StartScreen(): ReactElement {
  const t = useText();
  const styles = useStyles();

  const searchBar = (
    <Tap testID="home-search-btn" style={styles.search} onPress={() => goTo({ screen: 'Search' })}>
      <Glyph name="magnify" tone="hint" />
      <Txt tone="hint" style={styles.searchText}>
        {t('home.search')}
      </Txt>
    </Tap>
  );

  return (
    <ScreenFrame title={t('common.appName')} testID="home-screen" band={searchBar}>
      <ArFeatureCard />
      <View style={styles.section}>
        <SectionTitle>{t('home.pinned')}</SectionTitle>
        <PinnedGrid />
        <Txt kind="caption" tone="hint">
          {t('home.pinHint')}
        </Txt>
      </View>
      <View style={styles.section}>
        <SectionTitle>{t('home.recent')}</SectionTitle>
        <RecentRow />
      </View>
      <View style={styles.section}>
        <SectionTitle>{t('home.categories')}</SectionTitle>
        {TOOL_GROUPS.map((group) => (
          <RowLink
            key={group}
            testID={`group-${group}-btn`}
            title={t(`toolGroup.${group}`)}
            {...GROUP_BADGES[group]}
            onPress={() => goTo({ screen: 'ToolGroup', params: { group } })}
          />
        ))}
      </View>
    </ScreenFrame>
  );
}

const useStyles = lookStyles(({ colors }) => ({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.control,
    backgroundColor: colors.card,
  },
  searchText: { flex: 1 },
  section: { gap: GAP.sm, marginTop: GAP.xs },
}));
