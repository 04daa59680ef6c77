import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faBoxTissue } from '@fortawesome/free-solid-svg-icons/faBoxTissue';
import { faBroom } from '@fortawesome/free-solid-svg-icons/faBroom';
import { faBug } from '@fortawesome/free-solid-svg-icons/faBug';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleDown } from '@fortawesome/free-solid-svg-icons/faCircleDown';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faDollarSign } from '@fortawesome/free-solid-svg-icons/faDollarSign';
import { faDoorClosed } from '@fortawesome/free-solid-svg-icons/faDoorClosed';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFaucetDrip } from '@fortawesome/free-solid-svg-icons/faFaucetDrip';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { faFileImage } from '@fortawesome/free-solid-svg-icons/faFileImage';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faFolder } from '@fortawesome/free-solid-svg-icons/faFolder';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faHouseCrack } from '@fortawesome/free-solid-svg-icons/faHouseCrack';
import { faIdBadge } from '@fortawesome/free-solid-svg-icons/faIdBadge';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faJugDetergent } from '@fortawesome/free-solid-svg-icons/faJugDetergent';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMagnifyingGlassChart } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassChart';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPumpMedical } from '@fortawesome/free-solid-svg-icons/faPumpMedical';
import { faPumpSoap } from '@fortawesome/free-solid-svg-icons/faPumpSoap';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { faSprayCanSparkles } from '@fortawesome/free-solid-svg-icons/faSprayCanSparkles';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faToilet } from '@fortawesome/free-solid-svg-icons/faToilet';
import { faToiletPaper } from '@fortawesome/free-solid-svg-icons/faToiletPaper';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faUserShield } from '@fortawesome/free-solid-svg-icons/faUserShield';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
  add: faPlus,
  admin: faUserShield,
  archive: faBoxArchive,
  away: faUserClock,
  back: faArrowLeft,
  bell: faBell,
  broom: faBroom,
  bug: faBug,
  bulb: faLightbulb,
  calendar: faCalendarDay,
  camera: faCamera,
  cancel: faBan,
  check: faCheck,
  client: faBuilding,
  clock: faClock,
  close: faXmark,
  closed: faDoorClosed,
  comment: faComment,
  copy: faCopy,
  crack: faHouseCrack,
  deactivate: faUserSlash,
  device: faMobileScreen,
  directions: faDiamondTurnRight,
  disinfectant: faPumpMedical,
  done: faCircleCheck,
  down: faChevronDown,
  download: faCircleDown,
  edit: faPen,
  file: faFileLines,
  fingerprint: faFingerprint,
  flag: faFlag,
  folder: faFolder,
  hand: faHand,
  hidden: faEyeSlash,
  history: faClockRotateLeft,
  hold: faPause,
  home: faHouse,
  import: faFileImport,
  info: faCircleInfo,
  inspect: faMagnifyingGlassChart,
  invite: faUserPlus,
  jug: faJugDetergent,
  key: faKey,
  keyboard: faKeyboard,
  language: faGlobe,
  leak: faFaucetDrip,
  library: faImages,
  lock: faLock,
  mail: faEnvelope,
  money: faDollarSign,
  moon: faMoon,
  more: faEllipsis,
  muted: faBellSlash,
  next: faChevronRight,
  offline: faPlugCircleXmark,
  order: faClipboardCheck,
  pdf: faFilePdf,
  people: faUsers,
  person: faUser,
  phone: faPhone,
  photo: faImage,
  picture: faFileImage,
  position: faIdBadge,
  previous: faChevronLeft,
  privacy: faShieldHalved,
  qr: faQrcode,
  remove: faTrashCan,
  renew: faArrowsRotate,
  retry: faRotateRight,
  rfp: faHandshake,
  search: faMagnifyingGlass,
  send: faPaperPlane,
  settings: faGear,
  share: faShareNodes,
  sheet: faFileExcel,
  signOut: faRightFromBracket,
  signature: faSignature,
  site: faLocationDot,
  soap: faPumpSoap,
  spray: faSprayCanSparkles,
  start: faPlay,
  subtract: faMinus,
  supplies: faBoxOpen,
  task: faListCheck,
  template: faClipboardList,
  ticket: faTicket,
  toilet: faToilet,
  toiletPaper: faToiletPaper,
  tools: faScrewdriverWrench,
  towels: faBoxTissue,
  trophy: faTrophy,
  undo: faRotateLeft,
  unsent: faCloudArrowUp,
  upload: faFileArrowUp,
  visible: faEye,
  warning: faTriangleExclamation,

  // The names that the date and time pickers ask for.
  'calendar-blank': faCalendarDay,
  'chevron-left': faChevronLeft,
  'chevron-right': faChevronRight,
  'menu-down': faChevronDown,
  'pencil-outline': faPen,
};
