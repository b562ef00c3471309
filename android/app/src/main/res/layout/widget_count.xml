<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/count_cell"
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:orientation="vertical"
    android:paddingStart="12dp"
    android:paddingTop="6dp"
    android:paddingEnd="0dp"
    android:paddingBottom="6dp">

    <TextView
        android:id="@+id/count_label"
        style="@style/WidgetText.Caption"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content" />

    <TextView
        android:id="@+id/count_value"
        style="@style/WidgetText.Strong"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content" />
</LinearLayout>
