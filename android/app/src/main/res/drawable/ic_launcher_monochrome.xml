<!-- A themed launcher uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">
        <!-- Watch band, cut short of the dial -->
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41 14h18l1.37 8.92A29 29 0 0 0 39.63 22.92zM41 86h18l1.37 -8.92A29 29 0 0 1 39.63 77.08z" />
        <!-- Countdown track -->
        <path
            android:pathData="M26 50a24 24 0 1 1 48 0a24 24 0 1 1 -48 0z"
            android:strokeAlpha="0.4"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="6" />
        <!-- Countdown -->
        <path
            android:pathData="M50 26A24 24 0 1 1 26.365 54.168"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <!-- Keyhole -->
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M44.5 46.5a5.5 5.5 0 1 1 11 0a5.5 5.5 0 1 1 -11 0zM47.4 49h5.2L54 60h-8z" />
    </group>
</vector>
