<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M2,24A22,22 0 0 1 46,24A22,22 0 0 1 2,24Z"
        android:fillColor="#3D6BD9" />
    <path
        android:pathData="M24,16V32M16,24H32"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.5"
        android:strokeLineCap="round" />
</vector>
