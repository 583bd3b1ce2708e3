import { use, useId, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colours, radii, space, type } from '@/theme';

import { SpokenText, Text, TextScaleLimit } from './text';
import { TravellingBorder } from './travelling-border';

interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Longer text is not cut, so that nothing pasted is lost unseen. */
  limit?: number;
}

export function Field({ label, error, hint, limit, style, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const length = input.value.length;

  return (
    <View style={styles.field}>
      <View style={styles.head}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && (
          <Text variant="caption" colour={length > limit ? 'error' : 'secondary'}>
            {length}/{limit}
          </Text>
        )}
      </View>
      <TravellingBorder
        active={focused || !!error}
        colour={error ? colours.error : undefined}
        radius={radii.control}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={use(TextScaleLimit)}
          keyboardAppearance="dark"
          placeholderTextColor={colours.secondary}
          selectionColor={colours.selection}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
      </TravellingBorder>
      {error ? (
        <SpokenText id={noteId} variant="small" colour="error">
          {error}
        </SpokenText>
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colours.title,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The travelling border marks the focus; a browser's own ring would be clipped by it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
});
