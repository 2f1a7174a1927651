import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import {memo} from 'react';
import {View} from 'react-native';
import type {Palette} from '../constant';
import {usePalette} from './ThemeProvider';

interface GlyphProps {
  name: GlyphName;
  tone?: keyof Palette;
  size?: number;
  filled?: boolean;
}

const GLYPHS = {
  alert: TriangleAlert,
  bike: Bike,
  bolt: Zap,
  check: Check,
  chevron: ChevronRight,
  clock: Clock,
  close: X,
  delete: Trash2,
  flag: Flag,
  info: Info,
  left: CornerUpLeft,
  list: List,
  locate: LocateFixed,
  locationOff: LocateOff,
  map: MapIcon,
  minus: Minus,
  offline: WifiOff,
  pin: MapPin,
  plus: Plus,
  refresh: RefreshCw,
  rename: Pencil,
  right: CornerUpRight,
  scan: ScanLine,
  search: Search,
  settings: Settings,
  shield: ShieldCheck,
  slightLeft: ArrowUpLeft,
  slightRight: ArrowUpRight,
  star: Star,
  straight: ArrowUp,
  trendDown: TrendingDown,
  trendFlat: MoveRight,
  trendUp: TrendingUp,
  uTurn: Undo2,
  walk: Footprints,
};

export type GlyphName = keyof typeof GLYPHS;

export const Glyph = memo(
  ({name, tone = 'text', size = 20, filled}: GlyphProps) => {
    const color = usePalette()[tone];
    const Drawing = GLYPHS[name];
    return (
      <View aria-hidden>
        <Drawing size={size} color={color} fill={filled ? color : 'none'} />
      </View>
    );
  },
);
