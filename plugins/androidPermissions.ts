/** Every permission that the Android app may hold. `npm run check:native` enforces the list. */
export const USED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Detects that a pack download is offline.
  'android.permission.INTERNET', // French pack and crash reports.
  'android.permission.MODIFY_AUDIO_SETTINGS', // Audio mode.
  'android.permission.POST_NOTIFICATIONS', // Daily reminder.
  'android.permission.RECEIVE_BOOT_COMPLETED', // Restores reminders after a restart.
  'android.permission.RECORD_AUDIO', // Speak-and-check.
  'android.permission.VIBRATE', // Haptics.
];

// From ShortcutBadger, a Maven dependency of expo-notifications. The app sets no badge.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Permissions that the project template or a library declares and the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...LAUNCHER_BADGE_PERMISSIONS,
];
