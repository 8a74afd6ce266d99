import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {colors, fieldStyles, sizes, spacing, textVariants} from 'theme';

/** The character count appears once the text has this fraction of its limit. */
const COUNTER_THRESHOLD = 0.75;

interface Props extends TextInputProps {
  label: string;
  value: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  error?: string;
  /** Shown as a count. Longer text is kept, so that a paste loses nothing. */
  lengthLimit?: number;
  icon?: LucideIcon;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelInline,
  error,
  lengthLimit = Infinity,
  icon: Icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const {length} = inputProps.value.trim();
  return (
    <View style={fieldStyles.field}>
      {!isLabelInline && (
        <Text variant="caption" color="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}>
        {Icon && (
          <View style={styles.icon}>
            <Icon size={sizes.smallIcon} color={colors.secondaryText} />
          </View>
        )}
        <TextInput
          accessibilityLabel={label}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {length >= lengthLimit * COUNTER_THRESHOLD && (
          <Text
            variant="caption"
            color={length > lengthLimit ? 'error' : 'secondaryText'}
            style={styles.counter}>
            {length}/{lengthLimit}
          </Text>
        )}
        {accessory}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {paddingLeft: spacing.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multiline: {
    maxHeight: 120,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  counter: {paddingRight: spacing.md},
});
