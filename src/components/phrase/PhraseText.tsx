import type { ComponentProps } from 'react';

import { getMarkedText, splitKeywords, type Phrase } from '../../domain/content';
import type { TestLanguage } from '../../domain/languages';
import { AppText, Highlight } from '../ui/AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'language' | 'children'> & {
  phrase: Phrase;
  language: TestLanguage;
};

/** A phrase in the test language, with its keywords highlighted. */
export function PhraseText({ phrase, language, ...textProps }: Props) {
  return (
    <AppText language={language} {...textProps}>
      {splitKeywords(getMarkedText(phrase, language)).map(({ text, isKeyword }, index) =>
        isKeyword ? <Highlight key={index}>{text}</Highlight> : text,
      )}
    </AppText>
  );
}
