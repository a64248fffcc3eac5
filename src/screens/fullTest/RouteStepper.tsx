import { Fragment } from 'react';
import { View } from 'react-native';

import { SECTION_STYLES } from '../../components/phrase/sectionStyles';
import { getSectionIds, type CollectionId, type Level } from '../../domain/content';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { palette, radius } from '../../theme/tokens';

type Props = {
  level: Level;
  /** Omitted before the drive starts. */
  currentSectionId?: CollectionId;
};

/** Decorative: the header names the current section. */
export function RouteStepper({ level, currentSectionId }: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const sectionIds = getSectionIds(level);
  const currentIndex = sectionIds.findIndex((sectionId) => sectionId === currentSectionId);
  const iconColors = { done: palette.white, current: palette.asphalt, ahead: theme.primary.text };

  return (
    <View aria-hidden style={styles.row}>
      {sectionIds.map((sectionId, index) => {
        const SectionIcon = SECTION_STYLES[sectionId].icon;
        const pendingState = index === currentIndex ? 'current' : 'ahead';
        const state = index < currentIndex ? 'done' : pendingState;
        return (
          <Fragment key={sectionId}>
            {index > 0 && (
              <View style={[styles.link, state === 'ahead' ? styles.ahead : styles.done]} />
            )}
            <View style={[styles.stop, styles[state]]}>
              <SectionIcon size={16} color={iconColors[state]} />
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, height: 3 },
  stop: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  done: { backgroundColor: theme.primary.solid },
  current: { backgroundColor: palette.laneYellow, boxShadow: `0 0 0 4px ${palette.laneYellow}40` },
  ahead: { backgroundColor: theme.primary.tint },
}));
