import type { CollectionId } from '../../domain/content';

export function getCollectionTitleKey(collectionId: CollectionId) {
  if (collectionId === 'signals') return 'learn.handSignals';
  if (collectionId === 'learner_says') return 'learn.phrasesYouSay';
  return `common.sections.${collectionId}` as const;
}
