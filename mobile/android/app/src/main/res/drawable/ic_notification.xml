<!-- The logo without the launcher icon's margin, which would leave it tiny in the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:pathData="M32,11 H19 A13,13 0 0 0 19,37 H37" android:strokeColor="#FFFFFF" android:strokeWidth="5" />
    <path android:pathData="M32,11 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0" android:strokeColor="#FFFFFF" android:strokeWidth="4" />
    <path android:pathData="M30,37 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0" android:fillColor="#FFFFFF" />
</vector>
