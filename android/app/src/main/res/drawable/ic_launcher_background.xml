<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:startColor="#3D6BD9"
                android:endColor="#0B0E14"
                android:startX="0"
                android:startY="10"
                android:endX="0"
                android:endY="98"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:pathData="M22,-6L34,108H92Z"
        android:fillColor="#86A9F7"
        android:fillAlpha="0.16" />
    <path
        android:pathData="M88,-6L14,108H70Z"
        android:fillColor="#86A9F7"
        android:fillAlpha="0.16" />
</vector>
