<!-- The letter ㄷ of 두루, drawn as a route between two stops. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M62,41 H49 A13,13 0 0 0 49,67 H67" android:strokeColor="#FFFFFF" android:strokeWidth="5" />
    <path android:pathData="M62,41 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0" android:strokeColor="#FFFFFF" android:strokeWidth="4" />
    <path android:pathData="M60,67 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0" android:fillColor="#FFFFFF" />
</vector>
