<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application>
    <service android:name=".ActionTaskService" android:exported="false" />
    <service android:name=".BackgroundTimeService" android:exported="false" />

    <!-- An empty task affinity keeps the app's screens in the background. -->
    <activity
      android:name=".SceneShortcutActivity"
      android:excludeFromRecents="true"
      android:exported="false"
      android:noHistory="true"
      android:taskAffinity=""
      android:theme="@android:style/Theme.NoDisplay" />

    <!-- A tile must be exported, but only the system holds the permission to bind it. -->
    <service
      android:name=".PowerTileService"
      android:exported="true"
      android:icon="@drawable/ic_power"
      android:label="Receiver power"
      android:permission="android.permission.BIND_QUICK_SETTINGS_TILE">
      <intent-filter>
        <action android:name="android.service.quicksettings.action.QS_TILE" />
      </intent-filter>
    </service>
    <service
      android:name=".MuteTileService"
      android:exported="true"
      android:icon="@drawable/ic_mute"
      android:label="Receiver mute"
      android:permission="android.permission.BIND_QUICK_SETTINGS_TILE">
      <intent-filter>
        <action android:name="android.service.quicksettings.action.QS_TILE" />
      </intent-filter>
    </service>
    <service
      android:name=".NightModeTileService"
      android:exported="true"
      android:icon="@drawable/ic_night_mode"
      android:label="Receiver Night Mode"
      android:permission="android.permission.BIND_QUICK_SETTINGS_TILE">
      <intent-filter>
        <action android:name="android.service.quicksettings.action.QS_TILE" />
      </intent-filter>
    </service>
  </application>
</manifest>
