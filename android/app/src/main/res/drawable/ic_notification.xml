<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path
            android:pathData="M34,37H74A5,5 0 0 1 79,42V49A5,5 0 0 0 79,59V66A5,5 0 0 1 74,71H34A5,5 0 0 1 29,66V59A5,5 0 0 0 29,49V42A5,5 0 0 1 34,37ZM65,43V45.5M65,52.75V55.25M65,62.5V65"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M49.5,46.1L51.8,51.4L57.6,52.0L53.2,55.8L54.5,61.5L49.5,58.5L44.5,61.5L45.8,55.8L41.4,52.0L47.2,51.4Z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
