<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="4" android:pathData="M33,54a21,21 0 1,0 42,0a21,21 0 1,0 -42,0z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="3.5" android:pathData="M49,54a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M51.4,41.0a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M63.76,49.98a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M59.04,64.52a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M43.76,64.52a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M39.04,49.98a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z" />
</vector>
