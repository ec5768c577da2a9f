import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { GAP } from '../../theme';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { TextField, type TextFieldProps } from './TextField';

interface FilterFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search box. Its label is its placeholder. */
export function FilterField({ trailing, ...rest }: FilterFieldProps): ReactElement {
  const t = useText();
  return (
    <TextField
      labelHidden
      placeholder={rest.label}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      leading={
        <View style={styles.lens}>
          <Glyph name="magnify" tone="hint" />
        </View>
      }
      trailing={
        <>
          {rest.value !== '' && (
            <GlyphButton
              icon="close-circle"
              tone="hint"
              label={t('common.clear')}
              testID={rest.testID?.replace(/-input$/, '-clear-btn')}
              onPress={() => rest.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ lens: { paddingStart: GAP.md } });
