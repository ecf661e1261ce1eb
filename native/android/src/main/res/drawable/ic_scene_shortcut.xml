<!-- Lucide icon "play" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="#0B0B0D"
    android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M5 5a2 2 0 0 1 3.008 -1.728l11.997 6.998a2 2 0 0 1 0.003 3.458l-12 7A2 2 0 0 1 5 19z"
      android:strokeColor="#F2B35B"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="1.8" />
  </group>
</vector>
