import { MAX_NOTE_LENGTH, MAX_PLAN_NAME_LENGTH } from '@jobsite/shared/plans';
import { useState, type ReactElement } from 'react';
import { useBusy } from '../../hooks/useBusy';
import { useText } from '../../hooks/useText';
import { ActionButton, BottomPanel, TextField } from '../base';

interface WordsPanelProps {
  kind: 'name' | 'note';
  initial: string;
  /** Resolves to whether it was saved. If not, the sheet stays as it is. */
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for a plan's or a layer's name, or the words of a note. */
export function WordsPanel({ kind, initial, onSave, onClose }: WordsPanelProps): ReactElement {
  const t = useText();
  const [text, setText] = useState(initial);
  const [, run] = useBusy();
  const isNote = kind === 'note';
  const words = text.trim();

  const handleSave = (): Promise<void> =>
    run(async () => {
      if (words && (await onSave(words))) onClose();
    });

  return (
    <BottomPanel
      title={t(isNote ? 'planTool.text' : 'common.rename')}
      testID="words-panel"
      holdsInput={text !== initial}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus={!isNote}
        label={t(`common.${kind}`)}
        testID="words-input"
        value={text}
        multiline={isNote}
        maxLength={isNote ? MAX_NOTE_LENGTH : MAX_PLAN_NAME_LENGTH}
        onChangeText={setText}
        onSubmitEditing={isNote ? undefined : handleSave}
      />
      <ActionButton label={t('common.save')} testID="words-save-btn" disabled={!words} onPress={handleSave} />
    </BottomPanel>
  );
}
