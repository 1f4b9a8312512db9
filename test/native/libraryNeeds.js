import { LANGUAGES } from '@tercet/core';
import { readJson } from './project.js';

export const FILES = {
  podfile: 'ios/Podfile',
  info: 'ios/Tercet/Info.plist',
  entitlements: 'ios/Tercet/Tercet.entitlements',
  appDelegate: 'ios/Tercet/AppDelegate.swift',
  sceneDelegate: 'ios/Tercet/SceneDelegate.swift',
  bridgingHeader: 'ios/Tercet/Tercet-Bridging-Header.h',
  privacy: 'ios/Tercet/PrivacyInfo.xcprivacy',
  xcconfig: 'ios/Settings.xcconfig',
  rootGradle: 'android/build.gradle',
  appGradle: 'android/app/build.gradle',
  manifest: 'android/app/src/main/AndroidManifest.xml',
  activity: 'android/app/src/main/java/app/tercet/MainActivity.kt',
  locales: 'android/app/src/main/res/xml/locale_config.xml',
  notificationIcon: 'android/app/src/main/res/drawable/ic_notification.xml',
  babel: 'babel.config.cjs',
  polyfills: 'src/native/polyfills.js',
  providers: 'src/components/AppProviders.js',
};

const { google } = readJson('config.json');
const firebase = readJson('../node_modules/@react-native-firebase/app/package.json').sdkVersions
  .android;

const HEALTH_READS = [
  'EXERCISE',
  'DISTANCE',
  'SPEED',
  'HEART_RATE',
  'POWER',
  'ELEVATION_GAINED',
  'ACTIVE_CALORIES_BURNED',
  'TOTAL_CALORIES_BURNED',
  'HEART_RATE_VARIABILITY',
  'RESTING_HEART_RATE',
  'SLEEP',
  'HEALTH_DATA_HISTORY',
  'HEALTH_DATA_IN_BACKGROUND',
];

const NEED_ONLY_LINKING = [
  '@mhpdev/react-native-speech',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-healthkit/core',
  '@sayem314/react-native-keep-awake',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-svg',
  'react-native-view-shot',
];

/** What each native library's install guide asks of the projects: the text that a file must hold. */
export const NEEDS = {
  ...Object.fromEntries(NEED_ONLY_LINKING.map(name => [name, {}])),
  '@invertase/react-native-apple-authentication': {
    entitlements: ['com.apple.developer.applesignin'],
  },
  '@kingstinct/react-native-healthkit': {
    podfile: ["'ReactNativeHealthkit'", 'SWIFT_INSTALL_OBJC_HEADER'],
    info: ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'],
    entitlements: [
      'com.apple.developer.healthkit<',
      'com.apple.developer.healthkit.background-delivery',
    ],
  },
  '@op-engineering/op-sqlite': { podfile: ["'op-sqlite'", 'Pod::BuildType.static_library'] },
  '@react-native-firebase/app': {
    podfile: ['$RNFirebaseDisableSPM = true', 'use_frameworks! :linkage => :static'],
    appDelegate: ['FirebaseApp.configure()'],
    rootGradle: [`com.google.gms:google-services:${firebase.gmsGoogleServicesGradle}`],
    appGradle: ['com.google.gms.google-services'],
  },
  '@react-native-firebase/crashlytics': {
    rootGradle: [`firebase-crashlytics-gradle:${firebase.firebaseCrashlyticsGradle}`],
    appGradle: ['com.google.firebase.crashlytics'],
  },
  '@react-native-google-signin/google-signin': {
    info: ['$(GOOGLE_URL_SCHEME)'],
    xcconfig: [`GOOGLE_URL_SCHEME = ${google.iosClientId.split('.').reverse().join('.')}\n`],
    sceneDelegate: ['GIDSignIn.sharedInstance.handle'],
  },
  'react-native-android-widget': {
    manifest: ['APPWIDGET_UPDATE', '.WIDGET_CLICK', 'android.appwidget.provider'],
  },
  'react-native-app-auth': {
    info: ['<string>app.tercet</string>'],
    bridgingHeader: ['RNAppAuthAuthorizationFlowManager.h'],
    appDelegate: ['RNAppAuthAuthorizationFlowManager {', 'var authorizationFlowManagerDelegate'],
    sceneDelegate: ['resumeExternalUserAgentFlow'],
    appGradle: ['appAuthRedirectScheme: "app.tercet"'],
  },
  'react-native-background-fetch': {
    info: ['UIBackgroundModes', '<string>fetch</string>', 'com.transistorsoft.fetch'],
    privacy: ['NSPrivacyAccessedAPICategoryUserDefaults', 'CA92.1'],
  },
  'react-native-gesture-handler': { providers: ['<GestureHandlerRootView'] },
  'react-native-get-random-values': { polyfills: ["import 'react-native-get-random-values'"] },
  'react-native-health-connect': {
    rootGradle: ['minSdkVersion = 26'],
    activity: ['HealthConnectPermissionDelegate.setPermissionDelegate(this)'],
    manifest: [
      ...HEALTH_READS.map(kind => `"android.permission.health.READ_${kind}"`),
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
      'android.permission.START_VIEW_PERMISSION_USAGE',
      'android.intent.action.VIEW_PERMISSION_USAGE',
      'android.intent.category.HEALTH_PERMISSIONS',
    ],
  },
  'react-native-iap': {
    manifest: ['com.android.vending.BILLING'],
    info: ['UISceneDelegateClassName'],
  },
  'react-native-image-picker': {
    // It links the camera's API, and the App Store wants a text for that even if it goes unused.
    info: ['NSPhotoLibraryUsageDescription', 'NSCameraUsageDescription'],
    appGradle: ['androidx.activity:activity:'],
    manifest: ['photopicker_activity:0:required'],
  },
  'react-native-localize': {
    info: LANGUAGES.map(language => `<string>${language}</string>`),
    manifest: ['android:localeConfig'],
    locales: LANGUAGES.map(language => `android:name="${language}"`),
  },
  'react-native-notify-kit': { notificationIcon: ['<vector'] },
  'react-native-safe-area-context': { providers: ['<SafeAreaProvider'] },
  'react-native-screens': {
    activity: ['fragmentFactory = RNScreensFragmentFactory()'],
    info: ['UIViewControllerBasedStatusBarAppearance</key>\n\t<true/>'],
  },
  'react-native-share': { info: ['NSPhotoLibraryAddUsageDescription'] },
  'react-native-worklets': { babel: ["'react-native-worklets/plugin',\n  ]"] },
};
