<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background">

    <ImageView
        android:layout_width="240dp"
        android:layout_height="48dp"
        android:layout_gravity="bottom|end"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_hill" />

    <ImageView
        android:id="@+id/companion_image"
        android:layout_width="140dp"
        android:layout_height="match_parent"
        android:layout_gravity="end"
        android:layout_margin="4dp"
        android:contentDescription="@string/widget_name"
        android:scaleType="fitEnd"
        android:src="@drawable/widget_stage_3" />

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_margin="16dp"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
            android:layout_width="20dp"
            android:layout_height="20dp"
            android:layout_marginEnd="4dp"
            android:importantForAccessibility="no"
            android:src="@drawable/widget_star" />

        <TextView
            android:id="@+id/balance"
            style="@style/WidgetText.Bold"
            android:text="@string/widget_preview_balance"
            android:textSize="18sp" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_gravity="bottom"
        android:layout_marginBottom="16dp"
        android:layout_marginEnd="132dp"
        android:layout_marginStart="16dp"
        android:orientation="vertical">

        <TextView
            android:id="@+id/item_label"
            style="@style/WidgetText.Caption"
            android:text="@string/widget_preview_label" />

        <TextView
            android:id="@+id/item_headline"
            style="@style/WidgetText.Bold"
            android:text="@string/widget_preview_headline"
            android:textSize="28sp" />

        <TextView
            android:id="@+id/item_title"
            style="@style/WidgetText"
            android:text="@string/widget_preview_title"
            android:textSize="16sp" />
    </LinearLayout>
</FrameLayout>
