import { render, screen } from '@testing-library/react-native';

import { readMeanings } from '../../scripts/content/readMeanings';
import { buildPictureGroups } from '../../scripts/pictures/pictureGroups';
import { ILLUSTRATION_IDS } from '../../src/components/illustrations/action/scenes';
import { ActionPicture } from '../../src/components/illustrations/ActionPicture';

const groups = buildPictureGroups(readMeanings());
const references = groups.flatMap(({ collectionId, pictures }) =>
  pictures.map(({ illustrationId }) => ({ collectionId, illustrationId })),
);

function serializePicture(illustrationId: string): string {
  return JSON.stringify(render(<ActionPicture illustrationId={illustrationId} />).toJSON());
}

test('every illustrationId of an instruction has a scene', () => {
  const missingScenes = references
    .filter(({ illustrationId }) => !ILLUSTRATION_IDS.includes(illustrationId))
    .map(
      ({ collectionId, illustrationId }) =>
        `content/phrases/${collectionId}.json: ${illustrationId}`,
    );

  expect(missingScenes).toEqual([]);
});

test('every scene is used by an instruction', () => {
  const usedIds = new Set(references.map(({ illustrationId }) => illustrationId));

  expect(ILLUSTRATION_IDS.filter((illustrationId) => !usedIds.has(illustrationId))).toEqual([]);
});

test.each(groups)('no two pictures in $choiceGroupId render the same', ({ pictures }) => {
  const outputs = pictures.map(({ illustrationId }) => serializePicture(illustrationId));

  const duplicates = pictures.filter((_, index) => outputs.indexOf(outputs[index] ?? '') !== index);

  expect(duplicates).toEqual([]);
});

test('no scene has a NaN coordinate', () => {
  expect(ILLUSTRATION_IDS.filter((id) => serializePicture(id).includes('NaN'))).toEqual([]);
});

test('a picture is hidden from screen readers', () => {
  render(<ActionPicture illustrationId="turn_left_at_lights" />);

  expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
});

test('one action has the same picture in different sections', () => {
  expect(serializePicture('centre_set_parking_brake')).toBe(
    serializePicture('vehicle_check_parking_brake'),
  );
});
