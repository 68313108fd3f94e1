import type { AccountApi } from './AccountApi';
import type { BackupFiles } from './BackupFiles';
import type { ContentApi } from './ContentApi';
import type {
  Clipboard,
  DeviceService,
  InAppBrowser,
  MailComposer,
  NotificationPermission,
  ObservableFlag,
  SecureStorage,
} from './deviceServices';
import type { EntitlementApi } from './EntitlementApi';
import type { FeedbackApi } from './FeedbackApi';
import type { FileStorage } from './FileStorage';
import type { HiscoresApi } from './HiscoresApi';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MapApi } from './MapApi';
import type { NewsApi } from './NewsApi';
import type { OverlayService } from './OverlayService';
import type { PricesApi } from './PricesApi';
import type { TimerNotifications } from './TimerNotifications';
import type { TrackerApi } from './TrackerApi';
import type { WebViewComponent } from './WebView';
import type { WikiApi } from './WikiApi';

export type GameImageKind = 'items' | 'metrics' | 'modes' | 'map-clues';

export interface RemoteServices {
  hiscoresApi: HiscoresApi;
  trackerApi: TrackerApi;
  pricesApi: PricesApi;
  newsApi: NewsApi;
  wikiApi: WikiApi;
  accountApi: AccountApi;
  entitlementApi: EntitlementApi;
  feedbackApi: FeedbackApi;
  contentApi: ContentApi;
  mapApi: MapApi;
  getGameImageUrl: (kind: GameImageKind, id: string | number) => string;
}

export interface LocalServices {
  /** What the player typed or chose. */
  userStorage: KeyValueStorage;
  /** Responses that can be fetched again. */
  cacheStorage: KeyValueStorage;
  /** Downloaded updates of `content/`. */
  contentStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  backupFiles: BackupFiles;
  overlay: OverlayService;
  notificationPermission: NotificationPermission;
  timerNotifications: TimerNotifications;
  isOnline: ObservableFlag;
  /** True while the app's own Activity is in front. It is false during play. */
  isAppActive: ObservableFlag;
  device: DeviceService;
  clipboard: Clipboard;
  browser: InAppBrowser;
  mailComposer: MailComposer;
  WebView: WebViewComponent;
  /** The `useNativeDriver` option for every `Animated` value. */
  useNativeDriver: boolean;
}

/** Everything outside the JS runtime. An entry point creates it. */
export interface Services extends RemoteServices, LocalServices {
  /** The address that receives feedback mail. */
  supportEmail: string;
}
