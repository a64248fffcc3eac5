import { useRef, useState } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';

/** A divider between a ScrollView and its pinned footer, shown while the content overflows. */
export function useScrollDivider(hasFooter: boolean, isForced = false) {
  const theme = useTheme();
  const heights = useRef({ frame: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(changes: Partial<typeof heights.current>) {
    const { frame, content } = Object.assign(heights.current, changes);
    // The content's smallest bottom padding can overflow without hiding anything.
    setIsOverflowing(hasFooter && content - frame > spacing.xs);
  }

  return {
    scrollViewProps: {
      onLayout: (event: LayoutChangeEvent) =>
        updateHeights({ frame: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width: number, content: number) => updateHeights({ content }),
    },
    footerStyle: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: isForced || isOverflowing ? theme.border : 'transparent',
    },
  };
}
