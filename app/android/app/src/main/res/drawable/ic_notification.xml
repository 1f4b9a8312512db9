<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="-14"
        android:translateY="-14">
        <path
            android:pathData="M25,72l5,-18M44,72l8.6,-31M63,72l12.2,-44"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="12" />
    </group>
</vector>
