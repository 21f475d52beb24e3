<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="240"
  android:viewportHeight="240">
  <path
    android:name="body"
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M120 28c36 0 56 26 59 58 2 16 11 30 11 54 0 42-30 66-70 66s-70-24-70-66c0-24 9-38 11-54 3-32 23-58 59-58zM120 64c8-14 37-17 46 12 4 12 3 23 1 33-14 9-30 13-47 13s-33-4-47-13c-2-10-3-21 1-33 9-29 38-26 46-12zM86 141c11 3 24 11 34 20 10-9 23-17 34-20-5 17-20 33-34 41-14-8-29-24-34-41z" />
  <path
    android:name="crest"
    android:fillColor="#FFFFFF"
    android:pathData="M111 34c-6-10-3-19 4-25 1 8 4 13 9 16 2-8 8-13 17-13-5 7-6 14-5 23z" />
  <path
    android:name="tail"
    android:fillColor="#FFFFFF"
    android:pathData="M62 176C44 178 26 170 14 154c10-2 16-1 22 1-6-7-9-14-10-22 16 4 30 14 40 28z" />
  <path
    android:name="face"
    android:fillColor="#FFFFFF"
    android:pathData="M87 82a9 10 0 1 0 18 0a9 10 0 1 0 -18 0zM135 82a9 10 0 1 0 18 0a9 10 0 1 0 -18 0zM108 95c4-7 20-7 24 0-2 8-7 15-12 19-5-4-10-11-12-19z" />
  <path
    android:name="legs"
    android:pathData="M100 200v22m-11 4 11-4 9 5M140 200v22m-9 5 9-5 11 4"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="9" />
</vector>
