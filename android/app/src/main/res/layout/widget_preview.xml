<!-- Shown in the widget picker, and until JavaScript first draws the widget. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center_vertical"
    android:orientation="vertical"
    android:padding="16dp">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:drawableStart="@drawable/ic_notification"
        android:drawablePadding="8dp"
        android:drawableTint="@color/accent"
        android:fontFamily="sans-serif-black"
        android:text="@string/next_concert"
        android:textColor="@color/text"
        android:textSize="22sp" />

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:text="@string/widget_description"
        android:textColor="@color/text"
        android:textSize="13sp" />
</LinearLayout>
