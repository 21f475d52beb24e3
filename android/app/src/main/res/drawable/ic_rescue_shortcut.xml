<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:name="background"
    android:fillColor="#0B5A4E"
    android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0z" />
  <path
    android:name="wind"
    android:pathData="M13 19h10a3.2 3.2 0 1 0 -3 -4.4M11 24h22a3.8 3.8 0 1 0 -3.5 -5.3M13 29h15a3.2 3.2 0 1 1 -3 4.4"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2.4" />
</vector>
