import { useState, type ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { addSitePhoto, type PhotoTarget } from '../../stores/site-record-store';
import { ActionButton, BottomPanel, PermissionHelp } from '../base';

interface PhotoSourcePanelProps {
  target: PhotoTarget;
  /** Gets the name of a file that is already stored. */
  onPhoto: (file: string) => void;
  onClose: () => void;
}

export function PhotoSourcePanel({ target, onPhoto, onClose }: PhotoSourcePanelProps): ReactElement {
  const t = useText();
  const [cameraDenied, setCameraDenied] = useState(false);

  const handleSource = async (from: 'camera' | 'library'): Promise<void> => {
    const { file, denied } = await addSitePhoto(from, target);
    if (file) onPhoto(file);
    if (denied) setCameraDenied(true);
    else onClose();
  };

  return (
    <BottomPanel title={t('sitePhoto.add')} testID="photo-source-panel" onClose={onClose}>
      {cameraDenied ? (
        <PermissionHelp denied="camera" />
      ) : (
        <ActionButton
          icon="camera"
          label={t('common.takePhoto')}
          testID="photo-camera-btn"
          onPress={() => handleSource('camera')}
        />
      )}
      <ActionButton
        kind="outline"
        icon="image"
        label={t('common.choosePhoto')}
        testID="photo-library-btn"
        onPress={() => handleSource('library')}
      />
    </BottomPanel>
  );
}
