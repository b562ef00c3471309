<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/count_cell"
    style="@style/WidgetCount"
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:paddingStart="12dp"
    android:paddingTop="4dp"
    android:paddingEnd="0dp"
    android:paddingBottom="4dp">

    <TextView
        android:id="@+id/count_label"
        style="@style/WidgetText.Caption"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginEnd="6dp" />

    <TextView
        android:id="@+id/count_value"
        style="@style/WidgetText.Strong"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content" />
</LinearLayout>
