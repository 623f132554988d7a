<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:bottomLeftRadius="20dp" android:bottomRightRadius="20dp" />
    <solid android:color="@color/widget_surface" />
</shape>
