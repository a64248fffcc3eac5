import { Fragment } from 'react';
import { View } from 'react-native';

import { SECTION_STYLES } from '../../components/phrase/sectionStyles';
import { Icon } from '../../components/ui/Icon';
import { getSectionIds, type CollectionId, type Level } from '../../domain/content';
import { createThemedStyles } from '../../theme/ThemeContext';
import { palette, radius } from '../../theme/tokens';

type Props = {
  level: Level;
  /** Omitted before the drive starts. */
  currentSectionId?: CollectionId;
};

const ICON_COLORS = { done: 'white', current: 'asphalt', ahead: 'primary' } as const;

/** Decorative: the header names the current section. */
export function RouteStepper({ level, currentSectionId }: Props) {
  const styles = useStyles();
  const sectionIds = getSectionIds(level);
  const currentIndex = sectionIds.findIndex((sectionId) => sectionId === currentSectionId);

  return (
    <View aria-hidden style={styles.row}>
      {sectionIds.map((sectionId, index) => {
        const pendingState = index === currentIndex ? 'current' : 'ahead';
        const state = index < currentIndex ? 'done' : pendingState;
        return (
          <Fragment key={sectionId}>
            {index > 0 && (
              <View style={[styles.link, state === 'ahead' ? styles.ahead : styles.done]} />
            )}
            <View style={[styles.stop, styles[state]]}>
              <Icon icon={SECTION_STYLES[sectionId].icon} size={16} color={ICON_COLORS[state]} />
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
