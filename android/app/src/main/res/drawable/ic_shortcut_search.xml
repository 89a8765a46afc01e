<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M2,24A22,22 0 0 1 46,24A22,22 0 0 1 2,24Z"
        android:fillColor="#3D6BD9" />
    <path
        android:pathData="M16,22.5A6.5,6.5 0 0 1 29,22.5A6.5,6.5 0 0 1 16,22.5M27.5,27.5L32,32"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.5"
        android:strokeLineCap="round" />
</vector>
