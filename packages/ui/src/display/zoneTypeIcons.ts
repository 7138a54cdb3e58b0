import type { ZoneType } from '@tidystamp/domain';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Shirt from 'lucide-react-native/icons/shirt';
import Sofa from 'lucide-react-native/icons/sofa';
import Toilet from 'lucide-react-native/icons/toilet';

export const ZONE_TYPE_ICONS: Record<ZoneType, LucideIcon> = {
  restroom: Toilet,
  lobby: Sofa,
  locker_room: Shirt,
  break_room: Coffee,
  kitchen: CookingPot,
  other: DoorOpen,
};
