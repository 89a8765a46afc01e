<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ticket_logo" />
    <monochrome android:drawable="@drawable/ticket_logo" />
</adaptive-icon>
