import { registerRootComponent } from 'expo';

import { DesktopPreview } from './controls/DesktopPreview';
import { PhonePreview } from './PhonePreview';

const DESKTOP_MIN_WIDTH = 800;

registerRootComponent(window.innerWidth >= DESKTOP_MIN_WIDTH ? DesktopPreview : PhonePreview);
