<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/ic_rescue_shortcut"
    android:shortcutId="rescue-breathing"
    android:shortcutShortLabel="@string/rescue_shortcut_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="com.meadowlark.copd.RescueShortcutActivity"
      android:targetPackage="com.meadowlark.copd" />
  </shortcut>
</shortcuts>
