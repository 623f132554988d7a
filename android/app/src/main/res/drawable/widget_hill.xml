<!-- widget-hill.svg with a rounded corner, because launchers before Android 12 do not clip it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="240dp"
    android:height="48dp"
    android:autoMirrored="true"
    android:viewportWidth="240"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/widget_hill"
        android:pathData="M0 48C56 18 108 0 164 0C192 0 218 3 240 9V28A20 20 0 0 1 220 48Z" />
</vector>
