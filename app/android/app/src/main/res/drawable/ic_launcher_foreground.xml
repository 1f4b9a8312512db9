<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="168"
    android:viewportHeight="168">
    <group
        android:translateX="34"
        android:translateY="34">
        <path
            android:pathData="M25,72l5,-18M44,72l8.6,-31M63,72l12.2,-44"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="12" />
    </group>
</vector>
