import type { Platform } from '../../mobile/src/platform/platform';
import { browserFiles } from './browser-files';
import { browserLocation } from './browser-location';
import { browserReminders } from './browser-reminders';
import { browserSecureStorage } from './browser-secure-storage';
import { browserSharing } from './browser-sharing';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import BrowserPdfViewer from './BrowserPdfViewer';
import BrowserSkeleton from './BrowserSkeleton';
import { fakeBilling } from './fake-billing';

export function createBrowserPlatform(): Platform {
  return {
    // The preview's own server forwards API calls.
    settings: { apiUrl: location.origin, deviceLocale: navigator.language },
    secureStorage: browserSecureStorage,
    location: browserLocation,
    sharing: browserSharing,
    files: browserFiles,
    billing: fakeBilling,
    reminders: browserReminders,
    DateTimePicker: BrowserDateTimePicker,
    PdfViewer: BrowserPdfViewer,
    Skeleton: BrowserSkeleton,
    NativeMap: null,
  };
}
