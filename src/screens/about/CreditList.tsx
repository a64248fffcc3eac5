import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { DirectionView } from '../../components/ui/DirectionView';
import { LinkRow, RowGroup } from '../../components/ui/RowGroup';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Sheet } from '../../components/ui/Sheet';
import { CREDIT_CATEGORIES, CREDITS, getLicenceParagraphs, type Credit } from '../../data/licences';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function CreditList() {
  const t = useTranslator();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <>
      <SectionHeading title={t('about.creditsTitle')} hint={t('about.creditsHint')} />
      {CREDIT_CATEGORIES.map((category) => (
        <RowGroup key={category} title={t(`about.credits.${category}`)}>
          {CREDITS.filter((credit) => credit.category === category).map((credit) => (
            <LinkRow
              key={credit.name}
              title={credit.name}
              subtitle={credit.licenceName}
              language="en"
              onPress={() => setOpenCredit(credit)}
            />
          ))}
        </RowGroup>
      ))}
      {openCredit && (
        <Sheet title={openCredit.name} onClose={() => setOpenCredit(null)}>
          <DirectionView language="en" tabIndex={0} style={styles.paragraphs}>
            {getLicenceParagraphs(openCredit).map((paragraph, index) => (
              <AppText key={index} variant="small" language="en" selectable>
                {paragraph}
              </AppText>
            ))}
          </DirectionView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md },
});
