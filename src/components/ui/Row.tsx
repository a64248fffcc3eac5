import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../domain/languages';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { spacing, type Accent } from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export type RowProps = {
  title: string;
  subtitle?: string;
  /** The language of `title` and `subtitle`; the interface language when omitted. */
  language?: Language;
  /** Overrides `language` for `subtitle`. */
  subtitleLanguage?: Language;
  icon?: IconName;
  accent?: Accent;
  /** A picture in the position of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** An icon tile, a title with its subtitle, and a trailing element. */
export function Row(props: RowProps) {
  const { title, subtitle, language, subtitleLanguage = language, icon, accent, trailing } = props;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {/* Large text needs the width of the picture. */}
      {!isLargeText && props.leading}
      {!isLargeText && icon && <IconTile icon={icon} accent={accent} />}
      <View style={styles.texts}>
        <AppText weight="semibold" language={language}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="secondary" language={subtitleLanguage}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function Chevron() {
  return <Icon icon="chevron-right" color="secondary" isDirectional />;
}

type LinkCardProps = RowProps & { onPress: () => void; testID?: string };

export function LinkCard({ onPress, testID, ...rowProps }: LinkCardProps) {
  return (
    <PressableCard onPress={onPress} testID={testID} style={styles.card}>
      <Row trailing={<Chevron />} {...rowProps} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  card: { paddingVertical: spacing.md },
});
