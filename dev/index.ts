import { registerRootComponent } from 'expo';

import { DesktopPreview } from './controls/DesktopPreview';
import { multiplyContent } from './largeContent';
import { PhonePreview } from './PhonePreview';
import { previewSettings } from './previewSettings';

const DESKTOP_MIN_WIDTH = 800;

const { contentMultiplier } = previewSettings.getState();
if (contentMultiplier > 1) multiplyContent(contentMultiplier);

registerRootComponent(window.innerWidth >= DESKTOP_MIN_WIDTH ? DesktopPreview : PhonePreview);
