import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SECTION_STYLES } from '../../components/phrase/sectionStyles';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Chevron, Row } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
import type { SectionId } from '../../domain/content';
import { toPercent, type MasterySummary } from '../../domain/mastery';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { palette, radius, spacing } from '../../theme/tokens';

type Props = { sectionId: SectionId; mastery: MasterySummary; isFirst: boolean; isLast: boolean };

const RING_SIZE = 52;
const ROAD_WIDTH = 14;

/** A section's card beside its mastery ring, which a road joins to the adjacent rings. */
export function SectionLink({ sectionId, mastery, isFirst, isLast }: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const t = useTranslator();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { icon, accent } = SECTION_STYLES[sectionId];
  const subtitle = [
    t('common.phraseCount', { count: mastery.phraseCount }),
    t('common.percentMastered', { percent: toPercent(mastery.ratio) }),
  ].join(isCompact ? '\n' : ' · ');

  return (
    <Touchable
      onPress={() => navigation.navigate('Section', { sectionId })}
      testID={`section-${sectionId}`}
      style={styles.link}
    >
      <View aria-hidden style={styles.marker}>
        <View style={[styles.road, isFirst && styles.roadStart, isLast && styles.roadEnd]}>
          <Svg width={ROAD_WIDTH} height="100%">
            <Line
              x1="50%"
              x2="50%"
              y2="100%"
              stroke={palette.laneYellow}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
          </Svg>
        </View>
        <View style={styles.ring}>
          <ProgressRing
            ratio={mastery.ratio}
            size={RING_SIZE}
            strokeWidth={4}
            color={theme[accent].fill}
          >
            <Icon icon={icon} color={accent} />
          </ProgressRing>
        </View>
      </View>
      <Card style={styles.card}>
        <Row title={t(`common.sections.${sectionId}`)} subtitle={subtitle} trailing={<Chevron />} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  link: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center', justifyContent: 'center' },
  road: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.road },
  roadStart: { top: '50%' },
  roadEnd: { bottom: '50%' },
  ring: { borderRadius: radius.full, backgroundColor: theme.background },
  card: {
    flex: 1,
    marginVertical: spacing.xs + 1,
    paddingVertical: spacing.md,
    paddingEnd: spacing.sm,
  },
}));
