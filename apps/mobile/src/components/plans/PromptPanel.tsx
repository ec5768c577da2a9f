import { readQuantity } from '@jobsite/shared/units';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import type { StrokePrompt } from '../../hooks/usePlanTools';
import { useText } from '../../hooks/useText';
import { tell } from '../../stores/messages-store';
import { wasSaved, type PlanSession } from '../../stores/plan-store';
import { ActionButton, BottomPanel, Txt } from '../base';
import { QuantityField } from '../quantity/QuantityField';
import { WordsPanel } from './WordsPanel';

interface ScalePanelProps {
  onSave: (metres: number) => Promise<void>;
  onClose: () => void;
}

function ScalePanel({ onSave, onClose }: ScalePanelProps): ReactElement {
  const t = useText();
  const { units, locale } = useFormat();
  const [text, setText] = useState('');
  const unit = units === 'metric' ? 'm' : 'ft';
  const reading = readQuantity(text, unit, locale);

  return (
    <BottomPanel title={t('planTool.scale')} testID="scale-panel" holdsInput={text !== ''} onClose={onClose}>
      <QuantityField
        autoFocus
        label={t('plans.realLength')}
        testID="scale-length-input"
        unit={unit}
        reading={reading}
        text={text}
        onChangeText={setText}
      />
      <ActionButton
        label={t('common.save')}
        testID="scale-save-btn"
        disabled={reading.status !== 'ok'}
        onPress={() => reading.status === 'ok' && onSave(reading.value)}
      />
      <Txt kind="caption" tone="secondary">
        {t('plans.scaleHelp')}
      </Txt>
    </BottomPanel>
  );
}

interface PromptPanelProps {
  session: PlanSession;
  prompt: StrokePrompt;
  onScaleSet: () => void;
}

/** Asks for what a stroke still needs. */
export function PromptPanel({ session: { editor }, prompt, onScaleSet }: PromptPanelProps): ReactElement | null {
  const { intent, close } = prompt;
  switch (intent.action) {
    case 'write': {
      const write = (text: string): Promise<boolean> => wasSaved(editor.add({ ...intent.sketch, text }));
      return <WordsPanel kind="note" initial="" onSave={write} onClose={close} />;
    }
    case 'reword': {
      const reword = (text: string): Promise<boolean> => wasSaved(editor.reword(intent.mark.id, text));
      return <WordsPanel kind="note" initial={intent.mark.text ?? ''} onSave={reword} onClose={close} />;
    }
    case 'scale': {
      const setScale = async (metres: number): Promise<void> => {
        if (!(await wasSaved(editor.setScale(intent.from, intent.to, metres)))) return;
        tell({ key: 'plans.scaleSet' });
        close();
        onScaleSet();
      };
      return <ScalePanel onSave={setScale} onClose={close} />;
    }
    default:
      return null;
  }
}
