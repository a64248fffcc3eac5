import type { LucideIcon } from 'lucide-react-native';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import SquareParking from 'lucide-react-native/icons/square-parking';

import type { SectionId } from '../../domain/content';
import type { Accent } from '../../theme/tokens';

export const SECTION_STYLES: Record<SectionId, { icon: LucideIcon; accent: Accent }> = {
  before_you_drive: { icon: KeyRound, accent: 'success' },
  turns: { icon: CornerUpLeft, accent: 'primary' },
  lanes_and_speed: { icon: Gauge, accent: 'test' },
  stopping_and_parking: { icon: SquareParking, accent: 'warning' },
  manoeuvres: { icon: RefreshCw, accent: 'primary' },
  highway: { icon: Route, accent: 'test' },
  return_to_centre: { icon: Flag, accent: 'success' },
};
