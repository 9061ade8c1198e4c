<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
  <!-- Notifications, and the background task that fetches them. -->
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <uses-permission android:name="android.permission.WAKE_LOCK" />
  <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
  <!-- "Add to calendar". -->
  <uses-permission android:name="android.permission.READ_CALENDAR" />
  <uses-permission android:name="android.permission.WRITE_CALENDAR" />
  <!-- "Use my position". -->
  <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
  <uses-feature android:name="android.hardware.location" android:required="false" />
  <uses-feature android:name="android.hardware.location.gps" android:required="false" />

  <!-- Libraries ask for these, for features that the app does not use. Photos and
       files come through the system's pickers, which need no permission. -->
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" tools:node="remove" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_DATA_SYNC" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_FULL_SCREEN_INTENT" tools:node="remove" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NOTIFICATION_POLICY" tools:node="remove" />

  <!-- No backup: drafts and messages stay on the phone that they were saved on. -->
  <application
    android:name=".MainApplication"
    android:label="@string/app_name"
    android:icon="@mipmap/ic_launcher"
    android:theme="@style/AppTheme"
    android:allowBackup="false"
    android:supportsRtl="false"
    android:enableOnBackInvokedCallback="false"
    tools:replace="android:allowBackup,android:supportsRtl">

    <meta-data android:name="com.google.android.geo.API_KEY" android:value="${mapsKey}" />

    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|orientation|screenSize|screenLayout|uiMode|smallestScreenSize|assetsPaths"
      android:launchMode="singleTask"
      android:windowSoftInputMode="adjustResize"
      android:theme="@style/SplashTheme"
      android:exported="true">

      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>

      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="${applicationId}" />
      </intent-filter>

      <!-- Never the whole host: posters and calendar files under /api must reach the
           browser. In these patterns, a leading ".*" stops at the first slash.
           Android reads the advanced one, a village's front page, from version 12. -->
      <intent-filter android:autoVerify="true">
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="https" />
        <data android:host="${serverHost}" />
        <data android:path="${homePath}" />
        <data android:pathPrefix="${homePath}/" />
        <data android:pathAdvancedPattern="${frontPattern}" />
        <data android:pathPattern="${villagePattern}/about.*" />
        <data android:pathPattern="${villagePattern}/account.*" />
        <data android:pathPattern="${villagePattern}/agenda.*" />
        <data android:pathPattern="${villagePattern}/announcements.*" />
        <data android:pathPattern="${villagePattern}/classifieds.*" />
        <data android:pathPattern="${villagePattern}/console.*" />
        <data android:pathPattern="${villagePattern}/deals.*" />
        <data android:pathPattern="${villagePattern}/directory.*" />
        <data android:pathPattern="${villagePattern}/events.*" />
        <data android:pathPattern="${villagePattern}/invitation.*" />
        <data android:pathPattern="${villagePattern}/legal.*" />
        <data android:pathPattern="${villagePattern}/lostfound.*" />
        <data android:pathPattern="${villagePattern}/messages.*" />
        <data android:pathPattern="${villagePattern}/more.*" />
        <data android:pathPattern="${villagePattern}/network.*" />
        <data android:pathPattern="${villagePattern}/noticeboard.*" />
        <data android:pathPattern="${villagePattern}/notifications.*" />
        <data android:pathPattern="${villagePattern}/numbers.*" />
        <data android:pathPattern="${villagePattern}/polls.*" />
        <data android:pathPattern="${villagePattern}/publisher.*" />
        <data android:pathPattern="${villagePattern}/topics.*" />
        <data android:pathPattern="${villagePattern}/write.*" />
      </intent-filter>
    </activity>
  </application>
</manifest>
