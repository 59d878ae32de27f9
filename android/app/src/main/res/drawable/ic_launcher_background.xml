<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0h108v108H0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#07594F"
                android:endX="54"
                android:endY="90"
                android:startColor="#12A58E"
                android:startX="54"
                android:startY="18"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
