<!-- Also the privacy cover. The icon has the same size and position as in PrivacyCover.tsx. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="104dp"
        android:height="104dp"
        android:bottom="140dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
