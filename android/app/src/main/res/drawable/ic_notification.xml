<!-- The status bar draws only the alpha channel of a small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:pathData="M2,12a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="1.7" android:pathData="M9.6,12a2.4,2.4 0 1,0 4.8,0a2.4,2.4 0 1,0 -4.8,0z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2.5" android:strokeLineCap="round" android:pathData="M12,5.8h0.01M17.9,10.08h0.01M15.64,17.02h0.01M8.36,17.02h0.01M6.1,10.08h0.01" />
</vector>
