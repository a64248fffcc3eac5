// The browser entry point that renderSheet.tsx bundles.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { ActionPicture } from '../../src/components/illustrations/ActionPicture';
import type { PictureGroup } from './pictureGroups';

declare const PICTURE_GROUPS: PictureGroup[];

function Sheets({ groups }: { groups: PictureGroup[] }) {
  const collectionIds = [...new Set(groups.map((group) => group.collectionId))];
  return collectionIds.map((collectionId) => (
    <section key={collectionId} id={collectionId}>
      {groups
        .filter((group) => group.collectionId === collectionId)
        .map(({ choiceGroupId, pictures }) => (
          <article key={choiceGroupId}>
            {pictures.map(({ illustrationId, sourceText }) => (
              <figure key={illustrationId}>
                <ActionPicture illustrationId={illustrationId} style={{ borderRadius: 10 }} />
                <figcaption>{sourceText}</figcaption>
              </figure>
            ))}
          </article>
        ))}
    </section>
  ));
}

flushSync(() => createRoot(document.body).render(<Sheets groups={PICTURE_GROUPS} />));
