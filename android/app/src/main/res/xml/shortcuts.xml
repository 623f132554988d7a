<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Google Assistant puts the spoken request in the Chat composer. Nothing is sent. -->
    <capability android:name="actions.intent.GET_THING">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="roamlark://chat{?text}" />
            <parameter android:name="thing.name" android:key="text" />
        </intent>
    </capability>

    <shortcut
        android:enabled="true"
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="ask"
        android:shortcutLongLabel="@string/shortcut_ask_long"
        android:shortcutShortLabel="@string/shortcut_ask_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="roamlark://chat"
            android:targetClass="com.roamlark.app.MainActivity"
            android:targetPackage="com.roamlark.app" />
    </shortcut>
</shortcuts>
