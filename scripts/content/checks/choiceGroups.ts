import { LEVELS, type Meaning } from '../../../src/domain/content';
import { getPhraseFile, type Fault } from './fault';

const MINIMUM_GROUP_SIZE = 4;
const MAXIMUM_GROUP_SIZE = 8;

function listGroupFaults(members: readonly Meaning[]): string[] {
  const messages: string[] = [];
  for (const level of LEVELS) {
    const size = members.filter((member) => member.levels.includes(level)).length;
    if (size > 0 && (size < MINIMUM_GROUP_SIZE || size > MAXIMUM_GROUP_SIZE)) {
      messages.push(
        `group has ${size} meanings at level ${level}, expected ${MINIMUM_GROUP_SIZE} to ${MAXIMUM_GROUP_SIZE}`,
      );
    }
  }

  const unpicturedIds = members.filter((member) => !member.illustrationId).map(({ id }) => id);
  if (unpicturedIds.length > 0 && unpicturedIds.length < members.length) {
    messages.push(`group is partly pictured: no illustrationId for ${unpicturedIds.join(', ')}`);
  }

  const collectionIds = [...new Set(members.map((member) => member.collectionId))];
  if (collectionIds.length > 1) messages.push(`group spans ${collectionIds.join(' and ')}`);
  return messages;
}

export function checkChoiceGroups(meanings: readonly Meaning[]): Fault[] {
  return meanings.flatMap((meaning) => {
    const id = meaning.choiceGroupId;
    const members = meanings.filter((member) => member.choiceGroupId === id);
    if (id === null || members[0] !== meaning) return [];
    return listGroupFaults(members).map((message) => ({
      file: getPhraseFile(meaning),
      id,
      message,
    }));
  });
}
