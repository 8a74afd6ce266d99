import Maximize from 'lucide-react-native/icons/maximize-2';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {IconButton} from 'components/controls/IconButton';
import {Dialog} from 'components/layout/Dialog';
import {Panel} from 'components/layout/Panel';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {colors, layoutStyles, sizes, spacing, type ColorName} from 'theme';

import {BottomFade} from './BottomFade';

const VERTICAL_PADDING = spacing.md / 2;

interface Props {
  /** When set, content that does not fit can also be read in a dialog with this title. */
  dialogTitle?: string;
  borderColor?: ColorName;
  /** Covers its parent, without a border or padding, inside another panel. */
  isEmbedded?: boolean;
  children: ReactNode;
}

/**
 * The card under an arena. Its height follows its parent's and never its content, so the arena keeps
 * its size. Longer content scrolls; give the card a new `key` to start new content at the top.
 */
export function StudyCard({
  dialogTitle,
  borderColor = 'border',
  isEmbedded,
  children,
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewSize, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const maxHeight = sizes.studyCard.maxHeight * useWindowDimensions().fontScale;
  const hasOverflow =
    viewSize !== undefined &&
    contentHeight - VERTICAL_PADDING > viewSize.height;

  useEffect(() => {
    if (hasOverflow) {
      scrollViewRef.current?.flashScrollIndicators();
    }
  }, [hasOverflow]);

  return (
    <Panel
      style={[
        styles.card,
        isEmbedded
          ? styles.embedded
          : [styles.standalone, {maxHeight, borderColor: colors[borderColor]}],
      ]}>
      <ScrollView
        ref={scrollViewRef}
        testID="study-card"
        persistentScrollbar
        indicatorStyle="white"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={layoutStyles.fill}
        contentContainerStyle={!isEmbedded && styles.content}>
        {children}
      </ScrollView>
      {hasOverflow && <BottomFade />}
      {hasOverflow && dialogTitle !== undefined && (
        <IconButton
          label={translate('study.readAll')}
          icon={Maximize}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && dialogTitle !== undefined && (
        <Dialog
          content={{
            title: dialogTitle,
            body: children,
            closeLabel: translate('common.close'),
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  standalone: {height: '22%', minHeight: sizes.studyCard.minHeight},
  embedded: {position: 'absolute', inset: 0, borderWidth: 0, borderRadius: 0},
  card: {flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden'},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_PADDING,
  },
});
