import type { ReportEditor } from '@jobsite/shared/reports';
import { MAX_REPORT_PHOTOS, type SiteReport } from '@jobsite/shared/types';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { lookStyles } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { recoverSitePhoto } from '../../stores/site-record-store';
import { CORNER, GAP } from '../../theme';
import { Glyph, SectionTitle, Tap, Txt } from '../base';
import { PhotoSourcePanel } from './PhotoSourcePanel';
import { PHOTO_SIDE, SitePhoto } from './SitePhoto';

export function ReportPhotos({ editor, report }: { editor: ReportEditor; report: SiteReport }): ReactElement {
  const t = useText();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const { id, photoFiles } = report;

  const handlePhoto = useCallback(
    (file: string) => editor.edit({ photoFiles: [...editor.snapshot().report.photoFiles, file] }),
    [editor],
  );

  useEffect(() => void recoverSitePhoto(id).then((photo) => photo && handlePhoto(photo.file)), [id, handlePhoto]);

  const handleAdd = (): void => {
    // An untouched new report has no copy yet, for a photo to come back to if the app is killed.
    if (!editor.snapshot().stored) void editor.edit({});
    setChoosing(true);
  };

  return (
    <>
      <SectionTitle>{t('report.photos')}</SectionTitle>
      <View style={styles.grid}>
        {photoFiles.map((file) => (
          <SitePhoto
            key={file}
            file={file}
            onDelete={() => editor.edit({ photoFiles: photoFiles.filter((other) => other !== file) })}
          />
        ))}
        {photoFiles.length < MAX_REPORT_PHOTOS && (
          <Tap testID="add-photo-btn" style={styles.slot} onPress={handleAdd}>
            <Glyph name="camera-plus" size={32} tone="blue" />
            <Txt kind="label" tone="blue" centered>
              {t('sitePhoto.add')}
            </Txt>
          </Tap>
        )}
      </View>
      {choosing && (
        <PhotoSourcePanel target={{ recordId: id }} onPhoto={handlePhoto} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const useStyles = lookStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  slot: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: PHOTO_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER.control,
    borderColor: colors.blue.fill,
    backgroundColor: colors.blue.tint,
  },
}));
