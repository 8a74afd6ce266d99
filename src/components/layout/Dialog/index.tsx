import {useIsFocused} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, type ButtonVariant} from 'components/controls/Button';
import {acceptTap} from 'components/controls/Touchable/acceptTap';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {colors, layoutStyles, spacing, useScreenClass} from 'theme';

import {DialogModal} from './DialogModal';

export interface DialogAction {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  onPress(): void;
}

export interface DialogContent {
  title: string;
  message?: string;
  body?: ReactNode;
  /** Each action closes the dialog before its `onPress` runs. */
  actions?: DialogAction[];
  /** On a phone a dialog is otherwise at the bottom. */
  isCentered?: boolean;
  /** Defaults to "Cancel". */
  closeLabel?: string;
}

interface Props {
  /** The dialog is hidden while this is undefined. */
  content: DialogContent | undefined;
  onClose(): void;
}

/**
 * A menu or a confirmation. iOS cannot present a modal while it dismisses
 * another, so a dialog that opens a second one changes `content` instead.
 */
export function Dialog({content, onClose}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const {isTablet} = useScreenClass();
  // A modal would cover the Import screen that a link opens above this one.
  const isFocused = useIsFocused();
  if (!content || !isFocused) {
    return null;
  }

  return (
    <DialogModal onClose={onClose}>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={event => acceptTap(event) && onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.container,
            (isTablet || content.isCentered) && styles.centered,
            {marginTop: insets.top, marginBottom: insets.bottom},
          ]}>
          <Panel
            onAccessibilityEscape={onClose}
            style={[styles.panel, isTablet && styles.tabletPanel]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={layoutStyles.column}>
              <View style={styles.text}>
                <Text role="heading" variant="heading">
                  {content.title}
                </Text>
                {content.message !== undefined && (
                  <Text color="secondaryText">{content.message}</Text>
                )}
              </View>
              {content.body}
              {content.actions?.map(action => (
                <Button
                  key={action.label}
                  {...action}
                  onPress={() => {
                    onClose();
                    action.onPress();
                  }}
                />
              ))}
              <Button
                label={content.closeLabel ?? translate('common.cancel')}
                onPress={onClose}
                style={styles.close}
              />
            </ScrollView>
          </Panel>
        </View>
      </KeyboardAvoidingView>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  centered: {justifyContent: 'center'},
  panel: {
    flexShrink: 1,
    margin: spacing.md,
    padding: spacing.lg,
    borderColor: colors.controlBorder,
  },
  tabletPanel: {width: 420, alignSelf: 'center'},
  text: {gap: spacing.xs, paddingBottom: spacing.xs},
  close: {backgroundColor: colors.transparent, borderColor: colors.transparent},
});
