import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_STYLES } from '../../components/phrase/sectionStyles';
import { PressableCard, RadioCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { getInstructions, getMeanings } from '../../data/content';
import type { SectionId } from '../../domain/content';
import { summarizeMastery, toPercent } from '../../domain/mastery';
import { useProfile } from '../../hooks/useProfile';
import { useProgressMap } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

type Props = {
  sectionIds: SectionId[];
  /** Undefined selects all sections. */
  sectionId: SectionId | undefined;
  onChange: (sectionId: SectionId | undefined) => void;
};

export function SectionPicker({ sectionIds, sectionId, onChange }: Props) {
  const t = useTranslator();
  const { testLevel } = useProfile();
  const progressMap = useProgressMap();
  const [isOpen, setIsOpen] = useState(false);

  function getRowProps(id: SectionId | undefined) {
    const meanings = id ? getMeanings(testLevel, id) : getInstructions(testLevel);
    const percent = toPercent(summarizeMastery(meanings, progressMap).ratio);
    return {
      ...(id ? SECTION_STYLES[id] : { icon: 'shuffle' as const }),
      title: id ? t(`common.sections.${id}`) : t('practise.allSections'),
      subtitle: t('common.percentMastered', { percent }),
    };
  }

  return (
    <>
      <PressableCard onPress={() => setIsOpen(true)} testID="section-picker" style={styles.option}>
        <Row
          {...getRowProps(sectionId)}
          trailing={<Icon icon="chevron-down" color="secondary" />}
        />
      </PressableCard>
      {isOpen && (
        <Sheet title={t('practise.section')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('practise.section')} style={styles.options}>
            {[undefined, ...sectionIds].map((id) => (
              <RadioCard
                key={id ?? 'all'}
                isSelected={id === sectionId}
                onPress={() => {
                  onChange(id);
                  setIsOpen(false);
                }}
                style={styles.option}
              >
                <Row {...getRowProps(id)} />
              </RadioCard>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { padding: spacing.sm + 2 },
});
