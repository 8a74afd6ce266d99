import type {LucideIcon} from 'lucide-react-native';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type FocusEvent,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
} from 'react-native';

import {DOUBLE_TAP_TIMEOUT_MS} from 'components/controls/Touchable/acceptTap';
import {ModalStateContext} from 'components/layout/Dialog/DialogModal';
import {ErrorText} from 'components/layout/ErrorText';
import {Text} from 'components/layout/Text';
import {
  colors,
  fieldStyles,
  layoutStyles,
  sizes,
  spacing,
  textVariants,
} from 'theme';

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
  /** Gives a `multiline` field the height that its parent leaves, whatever its text. */
  fillsHeight?: boolean;
  icon?: LucideIcon;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelInline,
  error,
  lengthLimit = Infinity,
  fillsHeight,
  icon: Icon,
  accessory,
  style,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  onChangeText,
  onSubmitEditing,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const modalState = useContext(ModalStateContext);
  const inputRef = useRef<TextInput>(null);
  const submitTimeMs = useRef(-Infinity);
  const {length} = inputProps.value.trim();

  useImperativeHandle(ref, () => inputRef.current!, []);

  // Android opens no keyboard for a field that takes focus while its modal is opening.
  useEffect(() => {
    if (autoFocus && modalState === 'open') {
      inputRef.current?.focus();
    }
  }, [autoFocus, modalState]);

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    onFocus?.(event);
    // After a tap, iOS ignores `selectTextOnFocus` and positions the caret later in this frame.
    if (inputProps.selectTextOnFocus && Platform.OS === 'ios') {
      requestAnimationFrame(() =>
        inputRef.current?.setSelection(0, inputProps.value.length),
      );
    }
  }

  function handleChangeText(text: string): void {
    submitTimeMs.current = -Infinity;
    onChangeText?.(text);
  }

  /** Ignores the second tap of a double tap on the return key, which `acceptTap` cannot see. */
  function handleSubmit(event: TextInputSubmitEditingEvent): void {
    if (Math.abs(Date.now() - submitTimeMs.current) >= DOUBLE_TAP_TIMEOUT_MS) {
      submitTimeMs.current = Date.now();
      onSubmitEditing?.(event);
    }
  }

  return (
    <View style={[fieldStyles.field, fillsHeight && layoutStyles.fill]}>
      {!isLabelInline && (
        <Text variant="caption" color="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          fieldStyles.frame,
          fillsHeight && layoutStyles.fill,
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
          ref={inputRef}
          autoFocus={autoFocus && modalState === undefined}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          onFocus={handleFocus}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            fillsHeight && styles.fullHeight,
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
  fullHeight: {height: '100%', paddingVertical: spacing.sm},
  counter: {paddingRight: spacing.md},
});
