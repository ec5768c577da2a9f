import { figuresOf, judgeTape, lengthText, spanName, type Measurer, type MeasureState } from '@jobsite/shared/ar';
import type { MessageKey } from '@jobsite/shared/i18n';
import { readQuantity, showQuantity } from '@jobsite/shared/units';
import { useState, type ReactElement } from 'react';
import { buzz } from '../../device/haptics';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { ask } from '../../stores/messages-store';
import { ActionButton, BottomPanel, Choices, Txt } from '../base';
import { QuantityField } from '../quantity';
import { DoubtRow } from './DoubtRow';

interface TapePanelProps {
  measurer: Measurer;
  state: MeasureState;
  onClose: () => void;
}

export function TapePanel({ measurer, state: { outline, tape }, onClose }: TapePanelProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const { segments } = figuresOf(outline);
  const lengths = segments.map(({ length }) => length.value);
  const [chosen, setChosen] = useState(() => lengths.indexOf(Math.max(...lengths)));
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<MessageKey | null>(null);
  const unit = format.units === 'metric' ? 'm' : 'ft';
  const reading = readQuantity(text, unit, format.locale);

  const handleApply = async (): Promise<void> => {
    if (reading.status !== 'ok') return;
    const judged = judgeTape(outline, chosen, reading.value, tape);
    if (!('check' in judged)) return setRefusal(`arTape.${judged.verdict}`);
    if (judged.verdict === 'large') {
      const percent = showQuantity(Math.abs(judged.check.factor - 1), 'percent', format.locale, 2);
      const question = { title: t('arTape.largeTitle', { percent }), body: t('arTape.largeBody') };
      if (!(await ask({ ...question, confirm: t('arTape.apply'), destructive: false }))) return;
    }
    measurer.run({ type: 'tape', check: judged.check });
    buzz('success');
    onClose();
  };

  const handleRemove = (): void => {
    measurer.run({ type: 'tape', check: null });
    onClose();
  };

  return (
    <BottomPanel title={t('arTape.title')} testID="ar-tape-panel" holdsInput={text !== ''} onClose={onClose}>
      <Txt tone="secondary">{t('arTape.help')}</Txt>
      {segments.length > 1 && (
        <Choices
          layout="chips"
          label={t('arTape.segment')}
          testID="ar-tape-segment"
          options={segments.map(({ from, to }) => ({ value: from, label: spanName(from, to) }))}
          value={chosen}
          onChange={(index) => {
            setChosen(index);
            setRefusal(null);
          }}
        />
      )}
      <DoubtRow label={t('arTape.measured')} figure={lengthText(segments[chosen].length, format)} />
      <QuantityField
        label={t('arTape.trueLength')}
        testID="ar-tape-input"
        unit={unit}
        text={text}
        reading={reading}
        error={refusal ? t(refusal) : undefined}
        onChangeText={(typed) => {
          setText(typed);
          setRefusal(null);
        }}
        onSubmitEditing={handleApply}
      />
      <ActionButton
        icon="check"
        label={t('arTape.apply')}
        testID="ar-tape-apply-btn"
        disabled={reading.status !== 'ok'}
        onPress={handleApply}
      />
      {tape && (
        <ActionButton kind="plain" label={t('arTape.remove')} testID="ar-tape-remove-btn" onPress={handleRemove} />
      )}
    </BottomPanel>
  );
}
