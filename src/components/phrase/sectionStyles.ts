import type { SectionId } from '../../domain/content';
import type { Accent } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export const SECTION_STYLES: Record<SectionId, { icon: IconName; accent: Accent }> = {
  before_you_drive: { icon: 'key-round', accent: 'success' },
  turns: { icon: 'corner-up-left', accent: 'primary' },
  lanes_and_speed: { icon: 'gauge', accent: 'test' },
  stopping_and_parking: { icon: 'square-parking', accent: 'warning' },
  manoeuvres: { icon: 'refresh-cw', accent: 'primary' },
  highway: { icon: 'route', accent: 'test' },
  return_to_centre: { icon: 'flag', accent: 'success' },
};
