import type { Meaning } from '../../src/domain/content';

type Picture = { illustrationId: string; sourceText: string };
export type PictureGroup = { collectionId: string; choiceGroupId: string; pictures: Picture[] };

/** Groups the pictured instructions by choice group, in content order. */
export function buildPictureGroups(meanings: Meaning[]): PictureGroup[] {
  const groups = new Map<string, PictureGroup>();
  for (const { kind, collectionId, choiceGroupId, illustrationId, sourceText } of meanings) {
    if (kind !== 'instruction' || !choiceGroupId || !illustrationId) continue;
    const group = groups.get(choiceGroupId) ?? { collectionId, choiceGroupId, pictures: [] };
    group.pictures.push({ illustrationId, sourceText });
    groups.set(choiceGroupId, group);
  }
  return [...groups.values()];
}
