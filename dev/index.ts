import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';

import { DesktopPreview } from './controls/DesktopPreview';
import { multiplyContent } from './largeContent';
import { PhonePreview } from './PhonePreview';
import { previewSettings } from './previewSettings';
import { recordAnnouncements, simulateFontScale } from './standIns/browserAccessibility';

const DESKTOP_MIN_WIDTH = 800;
const FRAME_DURATION_MS = 16;

// With a deadline, react-native-web schedules list rows on a timer, as the phone does. Its default,
// an idle callback, can be withheld for a whole scroll, and the list then stops at its last row.
InteractionManager.setDeadline(FRAME_DURATION_MS);

const { contentMultiplier, fontScale } = previewSettings.getState();
if (contentMultiplier > 1) multiplyContent(contentMultiplier);
if (fontScale !== 1) simulateFontScale(fontScale);
recordAnnouncements();

registerRootComponent(window.innerWidth >= DESKTOP_MIN_WIDTH ? DesktopPreview : PhonePreview);
