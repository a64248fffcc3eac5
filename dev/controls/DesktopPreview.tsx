import { useRef, useState } from 'react';

import { PreviewControls } from './PreviewControls';

const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
] as const;

const CSS = `
  .desktop { display: flex; flex: 1; gap: 40px; justify-content: center; align-items: center;
    background: #dde2ec; color: #16181d; font: 14px system-ui, sans-serif; overflow: auto; }
  .desktop iframe { flex: none; max-height: calc(100vh - 48px); border: 10px solid #0f1b33;
    border-radius: 36px; background: #fff; }
  .desktop aside { display: grid; gap: 10px; width: 300px; max-height: calc(100vh - 88px);
    overflow: auto; padding: 20px; border-radius: 16px; background: #fff; }
  .desktop h2 { margin: 6px 0 0; font-size: 12px; color: #5b6472; text-transform: uppercase; }
  .desktop label { display: flex; gap: 12px; justify-content: space-between; align-items: center; }
  .desktop button, .desktop select, .desktop input { padding: 5px 8px; font: inherit; min-width: 0;
    border: 1px solid #cfd6e2; border-radius: 8px; background: #f7f9fc; }
  .desktop input[type=number] { width: 60px; }
`;

/** The app in a phone-sized frame, with the controls beside it. */
export function DesktopPreview() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [isSmallPhone, setIsSmallPhone] = useState(false);
  return (
    <div className="desktop">
      <style>{CSS}</style>
      <iframe
        ref={frame}
        title="ClearTurn"
        src={location.href}
        allow="autoplay"
        {...PHONE_SIZES[isSmallPhone ? 1 : 0]}
      />
      <aside>
        <h2>Phone</h2>
        <label>
          Small screen
          <input
            type="checkbox"
            checked={isSmallPhone}
            onChange={() => setIsSmallPhone(!isSmallPhone)}
          />
        </label>
        <PreviewControls getPhoneWindow={() => frame.current?.contentWindow ?? null} />
      </aside>
    </div>
  );
}
