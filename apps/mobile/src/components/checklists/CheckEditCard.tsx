import type { SiteCheck } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { ask } from '../../stores/messages-store';
import { GlyphButton, Panel, TextField, TickRow } from '../base';

interface CheckEditCardProps {
  check: SiteCheck;
  index: number;
  autoFocus: boolean;
  onChange: (check: SiteCheck) => void;
  onRaise: () => void;
  onDelete: () => void;
}

export function CheckEditCard(props: CheckEditCardProps): ReactElement {
  const { check, index, autoFocus, onChange, onRaise, onDelete } = props;
  const t = useText();
  const id = `item-${index + 1}`;

  const handleDelete = async (): Promise<void> => {
    const question = { title: t('checklist.deleteItem'), body: check.text, confirm: t('common.delete') };
    if (check.text.trim() === '' || (await ask(question))) onDelete();
  };

  return (
    <Panel style={styles.card}>
      <TextField
        multiline
        autoFocus={autoFocus}
        label={t('checklist.item', { number: index + 1 })}
        value={check.text}
        testID={`${id}-input`}
        style={styles.text}
        onChangeText={(text) => onChange({ ...check, text })}
      />
      <View style={styles.controls}>
        <View style={styles.required}>
          <TickRow
            label={t('checklist.required')}
            ticked={check.required}
            testID={`${id}-required-btn`}
            onChange={(required) => onChange({ ...check, required })}
          />
        </View>
        {index > 0 && (
          <GlyphButton icon="arrow-up" label={t('checklist.moveUp')} testID={`${id}-up-btn`} onPress={onRaise} />
        )}
        <GlyphButton
          icon="delete"
          tone="red"
          label={t('common.delete')}
          testID={`${id}-delete-btn`}
          onPress={handleDelete}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 4 },
  text: { minHeight: 72 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  required: { flex: 1 },
});
