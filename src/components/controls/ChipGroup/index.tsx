import Check from 'lucide-react-native/icons/check';
import {useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {layoutStyles, useScreenClass} from 'theme';

/** The width left visible before the selected chip, which shows that the row scrolls. */
const SCROLL_MARGIN = 72;

interface Props<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value | undefined;
  /** Wraps the rows on a phone too. */
  isWrapped?: boolean;
  onChange(value: Value): void;
}

/** A single choice: one scrolling row on a phone, wrapped rows on a tablet. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  isWrapped,
  onChange,
}: Props<Value>): ReactElement {
  const {isTablet} = useScreenClass();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value | undefined, number>());

  useEffect(() => {
    scrollToChip(scrollRef.current, chipOffsets.current.get(value) ?? 0);
  }, [value]);

  const chips = options.map(option => (
    <Chip
      key={option.value}
      role="radio"
      label={option.label}
      icon={option.value === value ? Check : undefined}
      isChecked={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={({nativeEvent: {layout}}) => {
        chipOffsets.current.set(option.value, layout.x);
        if (option.value === value) {
          scrollToChip(scrollRef.current, layout.x);
        }
      }}
    />
  ));

  return isTablet || isWrapped ? (
    <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
      {chips}
    </View>
  ) : (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={layoutStyles.row}>
      {chips}
    </ScrollView>
  );
}

function scrollToChip(scrollView: ScrollView | null, chipOffset: number): void {
  scrollView?.scrollTo({x: Math.max(0, chipOffset - SCROLL_MARGIN)});
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, flexShrink: 0},
});
