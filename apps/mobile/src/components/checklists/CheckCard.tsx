import { resultKey, type RunRecorder } from '@jobsite/shared/checklists';
import type { CheckAnswer, SiteCheck } from '@jobsite/shared/types';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { ActionButton, Panel, StateMark, TextField, Txt } from '../base';
import { PhotoSourcePanel } from '../reports/PhotoSourcePanel';
import { SitePhoto } from '../reports/SitePhoto';
import { AnswerButtons, RESULT_MARKS } from './AnswerButtons';
import { CheckWording } from './CheckWording';

interface CheckProps {
  check: SiteCheck;
  index: number;
  answer: CheckAnswer;
}

/** One check of a run in progress. Memoised, so that typing a note redraws only its own card. */
export const OpenCheckCard = memo(function OpenCheckCard(props: CheckProps & { recorder: RunRecorder }): ReactElement {
  const { check, index, answer, recorder } = props;
  const t = useText();
  const [noteOpened, setNoteOpened] = useState(false);
  const [choosingPhoto, setChoosingPhoto] = useState(false);
  const showsNote = noteOpened || answer.note !== '' || answer.result === 'fail';

  return (
    <Panel testID={`check-${index + 1}-card`}>
      <CheckWording check={check} index={index} />
      <AnswerButtons
        label={check.text}
        result={answer.result}
        onChange={(result) => recorder.answer(check.id, { result })}
      />
      {showsNote && (
        <TextField
          multiline
          autoFocus={noteOpened}
          label={t('common.note')}
          value={answer.note}
          testID="check-note-input"
          style={styles.note}
          onFocus={() => setNoteOpened(true)}
          onChangeText={(note) => recorder.answer(check.id, { note })}
        />
      )}
      {answer.photoFile && (
        <SitePhoto file={answer.photoFile} onDelete={() => recorder.answer(check.id, { photoFile: null })} />
      )}
      {!(showsNote && answer.photoFile) && (
        <View style={styles.extras}>
          {!showsNote && (
            <ActionButton
              kind="plain"
              icon="note-plus-outline"
              label={t('common.note')}
              testID="check-note-btn"
              onPress={() => setNoteOpened(true)}
            />
          )}
          {!answer.photoFile && (
            <ActionButton
              kind="plain"
              icon="camera-plus-outline"
              label={t('sitePhoto.photo')}
              testID="check-photo-btn"
              onPress={() => setChoosingPhoto(true)}
            />
          )}
        </View>
      )}
      {choosingPhoto && (
        <PhotoSourcePanel
          target={{ recordId: recorder.snapshot().run.id, itemId: check.id }}
          onPhoto={(photoFile) => recorder.answer(check.id, { photoFile })}
          onClose={() => setChoosingPhoto(false)}
        />
      )}
    </Panel>
  );
});

/** One check of a completed run. */
export function ClosedCheckCard({ check, index, answer }: CheckProps): ReactElement {
  const t = useText();
  return (
    <Panel testID={`check-${index + 1}-card`}>
      <CheckWording check={check} index={index} />
      <StateMark
        text={t(resultKey(answer.result))}
        {...(answer.result ? RESULT_MARKS[answer.result] : { accent: 'amber', icon: 'help-circle' })}
      />
      {answer.note !== '' && <Txt>{answer.note}</Txt>}
      {answer.photoFile && <SitePhoto file={answer.photoFile} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
  extras: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, marginVertical: -8, marginStart: -8 },
});
