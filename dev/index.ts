import { registerRootComponent } from 'expo';

import { DesktopPreview } from './controls/DesktopPreview';
import { multiplyContent } from './largeContent';
import { PhonePreview } from './PhonePreview';
import { previewSettings } from './previewSettings';
import { recordAnnouncements, simulateFontScale } from './standIns/browserAccessibility';

const DESKTOP_MIN_WIDTH = 800;

const { contentMultiplier, fontScale } = previewSettings.getState();
if (contentMultiplier > 1) multiplyContent(contentMultiplier);
if (fontScale !== 1) simulateFontScale(fontScale);
recordAnnouncements();

registerRootComponent(window.innerWidth >= DESKTOP_MIN_WIDTH ? DesktopPreview : PhonePreview);
