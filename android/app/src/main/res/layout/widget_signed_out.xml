<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="12dp">

    <ImageView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_stage_1" />

    <TextView
        style="@style/WidgetText.Bold"
        android:gravity="center"
        android:maxLines="2"
        android:text="@string/widget_signed_out"
        android:textSize="14sp" />
</LinearLayout>
