<!-- App Actions and launcher shortcuts. Each opens a deep link. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE" />

    <capability android:name="actions.intent.GET_THING">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="stublight://open{?name}" />
            <parameter android:name="thing.name" android:key="name" />
        </intent>
    </capability>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="next_concert"
        android:shortcutShortLabel="@string/next_concert">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stublight://next"
            android:targetClass="app.stublight.MainActivity"
            android:targetPackage="app.stublight" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/next_concert_synonyms" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_add"
        android:shortcutId="add_concert"
        android:shortcutShortLabel="@string/add_concert">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stublight://add"
            android:targetClass="app.stublight.MainActivity"
            android:targetPackage="app.stublight" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/add_concert_synonyms" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_search"
        android:shortcutId="search_concerts"
        android:shortcutShortLabel="@string/search_concerts">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stublight://search"
            android:targetClass="app.stublight.MainActivity"
            android:targetPackage="app.stublight" />
    </shortcut>
</shortcuts>
