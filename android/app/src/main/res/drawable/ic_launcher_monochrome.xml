<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/ic_notification"
  android:inset="26%" />
