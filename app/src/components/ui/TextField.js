import { noop } from 'es-toolkit';
import { createContext, useContext, useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, useColors } from '../../theme/index.js';
import { Field, FieldBox } from './Field.js';
import { Text } from './Text.js';

/** A Sheet supplies the input that lifts it above the keyboard. */
export const InputContext = createContext(null);

/** A Screen hears through this that it must make way for the keyboard. */
export const HasFieldsContext = createContext(noop);

export function TextField({ label, hint, error, unit, grow, onBlur, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const Input = useContext(InputContext) ?? TextInput;
  const setHasFields = useContext(HasFieldsContext);
  const [focused, setFocused] = useState(false);
  useEffect(() => setHasFields(true), [setHasFields]);

  function leave(event) {
    setFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <FieldBox error={error} focused={focused}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          maxLength={100}
          maxFontSizeMultiplier={2}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondText}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={[
            styles.input,
            input.multiline ? styles.prose : Boolean(input.value) && styles.filled,
          ]}
          {...input}
        />
        {unit && <Text tone="second">{unit}</Text>}
      </FieldBox>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prose: { minHeight: 104, paddingTop: 12, paddingBottom: 12, verticalAlign: 'top' },
  filled: { fontWeight: '700' },
}));
