<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/charcoal" />
    <item android:drawable="@drawable/logo" android:gravity="center" android:width="216dp" android:height="216dp" />
</layer-list>
