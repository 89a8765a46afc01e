<!-- The launcher icon's foreground, at the size that the launch screen needs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-12">
        <path
            android:pathData="M34,37H74A5,5 0 0 1 79,42V49A5,5 0 0 0 79,59V66A5,5 0 0 1 74,71H34A5,5 0 0 1 29,66V59A5,5 0 0 0 29,49V42A5,5 0 0 1 34,37Z"
            android:strokeColor="#F0F2F5"
            android:strokeWidth="3.6"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M65,43V45.5M65,52.75V55.25M65,62.5V65"
            android:strokeColor="#F0F2F5"
            android:strokeWidth="2.8"
            android:strokeLineCap="round" />
        <path
            android:pathData="M49.5,46.1L51.8,51.4L57.6,52.0L53.2,55.8L54.5,61.5L49.5,58.5L44.5,61.5L45.8,55.8L41.4,52.0L47.2,51.4Z"
            android:fillColor="#D4AF37" />
    </group>
</vector>
