import licences from '../../content/licences.json';

export const CREDIT_CATEGORIES = ['voices', 'fonts', 'artwork'] as const;

export type Credit = {
  category: (typeof CREDIT_CATEGORIES)[number];
  name: string;
  licenceName: string;
  /** The copyright notice, which precedes the licence texts. */
  notice: string;
  textIds: (keyof typeof licences.texts)[];
};

export const CREDITS = licences.credits as Credit[];

export function getLicenceParagraphs({ notice, textIds }: Credit): string[] {
  return [notice, ...textIds.map((textId) => licences.texts[textId])].flatMap((text) =>
    text.split('\n\n'),
  );
}
