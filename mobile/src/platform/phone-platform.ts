import { Platform as NativePlatform } from 'react-native';

import AndroidPdfViewer from './AndroidPdfViewer';
import IosPdfViewer from './IosPdfViewer';
import PhoneMap from './native-map/PhoneMap';
import { phoneFiles } from './phone-files';
import { phoneLocation } from './phone-location';
import { phoneReminders } from './phone-reminders';
import { phoneSecureStorage } from './phone-secure-storage';
import { isNativeMapAvailable, readPhoneSettings } from './phone-settings';
import { phoneSharing } from './phone-sharing';
import PhoneDateTimePicker from './PhoneDateTimePicker';
import PhoneSkeleton from './PhoneSkeleton';
import type { Platform } from './platform';

export function createPhonePlatform(): Platform {
  return {
    settings: readPhoneSettings(),
    secureStorage: phoneSecureStorage,
    location: phoneLocation,
    sharing: phoneSharing,
    files: phoneFiles,
    billing: null,
    reminders: phoneReminders,
    DateTimePicker: PhoneDateTimePicker,
    PdfViewer: NativePlatform.OS === 'ios' ? IosPdfViewer : AndroidPdfViewer,
    Skeleton: PhoneSkeleton,
    NativeMap: isNativeMapAvailable() ? PhoneMap : null,
  };
}
