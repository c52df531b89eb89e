import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Maximize from 'lucide-react-native/icons/maximize';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Minus from 'lucide-react-native/icons/minus';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** Named for their meaning. Each is imported alone, since Metro would bundle the whole set. */
export const icons = {
  accident: TriangleAlert,
  add: Plus,
  alert: Bell,
  archive: Archive,
  audit: ClipboardCheck,
  back: ArrowLeft,
  calendar: Calendar,
  camera: Camera,
  check: Check,
  clock: Clock,
  close: X,
  company: Building2,
  delete: Trash2,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  file: FileText,
  finding: Flag,
  fit: Maximize,
  folder: Folder,
  gallery: Image,
  grip: GripVertical,
  hide: EyeOff,
  history: History,
  home: House,
  import: Upload,
  info: Info,
  list: ListChecks,
  lock: Lock,
  mail: Mail,
  medical: HeartPulse,
  menu: Menu,
  more: EllipsisVertical,
  next: ChevronRight,
  notApplicable: Minus,
  note: MessageSquareText,
  notice: Megaphone,
  offline: CloudOff,
  paste: ClipboardPaste,
  people: Users,
  ppe: HardHat,
  previous: ChevronLeft,
  problem: CircleAlert,
  programme: CalendarCheck,
  qr: QrCode,
  retry: RefreshCw,
  seal: ShieldCheck,
  search: Search,
  settings: Settings,
  share: Share2,
  show: Eye,
  sign: Signature,
  signOut: LogOut,
  sort: ChevronsUpDown,
  synced: CloudCheck,
  table: Table2,
  training: GraduationCap,
  tree: Network,
  up: ChevronUp,
  upload: CloudUpload,
  user: CircleUser,
  version: CopyPlus,
  worker: User,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof icons;
