<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:backgroundTint="@color/overlay">

    <ImageView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_widget_microphone" />

    <TextView
        style="@style/WidgetText.ShortcutTitle"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:text="@string/widget_record_title" />

    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetText.ShortcutMessage"
        android:layout_width="match_parent"
        android:layout_height="wrap_content" />
</LinearLayout>
