import { showDate } from '@jobsite/shared/i18n';
import { describeMeasurement, drawOverPicture, drawSketch, type Drawing } from '@jobsite/shared/measurements';
import type { SavedMeasurement } from '@jobsite/shared/types';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat';
import { lookStyles } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { CORNER, FIXED_COLORS, GAP } from '../../theme';
import { Callout, FigureRow, StoredPicture, Txt } from '../base';

function Figure({ drawing, label, children }: { drawing: Drawing; label: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="img" accessible aria-label={label} style={[styles.figure, { aspectRatio: drawing.aspect }]}>
      {children}
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={drawing.svg} width="100%" height="100%" />
      </View>
    </View>
  );
}

/** All that is shared as an image, so it carries the ±, the date and any caveat. */
export function MeasurementCard({ measurement, ref }: { measurement: SavedMeasurement; ref: Ref<View> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const styles = useStyles();
  const { outline, picture, note, createdAt } = measurement;
  const { title, value, plusMinus, rows, caveat } = describeMeasurement(measurement, format, t);

  return (
    <View style={styles.card}>
      <View ref={ref} collapsable={false} style={styles.shared}>
        <View>
          <Txt kind="lead" testID="measurement-title-text">
            {title}
          </Txt>
          <View style={styles.reading}>
            <Txt kind="reading" testID="measurement-value-text" style={styles.value}>
              {value}
            </Txt>
            {plusMinus && (
              <Txt kind="heading" tone="secondary" testID="measurement-doubt-text">
                {plusMinus}
              </Txt>
            )}
          </View>
          <Txt kind="caption" tone="secondary">
            {showDate(createdAt, format.locale, 'moment')}
          </Txt>
        </View>
        {caveat && <Callout accent="amber" text={caveat} testID="measurement-caveat" />}
        {!!note && <Txt testID="measurement-note-text">{note}</Txt>}
        {rows.map((row) => (
          <FigureRow key={row.label} {...row} />
        ))}
        {outline && <Figure drawing={drawSketch(outline, format)} label={t('measurement.sketch')} />}
        {outline && picture && (
          <Figure drawing={drawOverPicture(outline, picture, format)} label={t('measurement.picture')}>
            <StoredPicture aria-hidden file={picture.file} style={StyleSheet.absoluteFill} />
          </Figure>
        )}
      </View>
    </View>
  );
}

const useStyles = lookStyles(({ card, colors }) => ({
  card: { ...card, overflow: 'hidden' },
  shared: { padding: GAP.lg, gap: GAP.md, backgroundColor: colors.card },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: GAP.md },
  value: { fontSize: 42, lineHeight: 56, flexShrink: 1 },
  figure: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: FIXED_COLORS.white,
  },
}));
