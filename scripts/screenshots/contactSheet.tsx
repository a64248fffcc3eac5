import { renderToStaticMarkup } from 'react-dom/server';

import type { Screenshot } from './captureState';

const STYLES = `
  body { margin: 24px; font: 13px system-ui; color: #16181d; background: #dde2ec; }
  section { display: flex; align-items: start; gap: 12px; overflow-x: auto; }
  figure { flex: none; margin: 0; }
  img { zoom: 0.6; border-radius: 24px; }
  figcaption { max-width: 190px; overflow-wrap: anywhere; }
  strong { display: block; color: #c22626; }
`;

/** Returns an HTML page with one row of screenshots for each state. */
export function renderContactSheet(screenshots: Screenshot[]): string {
  const stateIds = [...new Set(screenshots.map(({ stateId }) => stateId))];
  const page = (
    <html lang="en">
      <meta charSet="utf-8" />
      <title>ClearTurn screenshots</title>
      <style>{STYLES}</style>
      <body>
        {stateIds.map((stateId) => (
          <article key={stateId}>
            <h2>{stateId}</h2>
            <section>
              {screenshots
                .filter((screenshot) => screenshot.stateId === stateId)
                .map(({ fileName, textFaults }) => (
                  <figure key={fileName}>
                    <a href={fileName}>
                      <img src={fileName} alt={fileName} loading="lazy" />
                    </a>
                    <figcaption>
                      {fileName.slice(stateId.length + 1)}
                      {textFaults.map((fault) => (
                        <strong key={fault}>{fault}</strong>
                      ))}
                    </figcaption>
                  </figure>
                ))}
            </section>
          </article>
        ))}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
