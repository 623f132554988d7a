<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:endColor="#D9EEF8" android:startColor="#9DD0EC" />
</shape>
