<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/application_row"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <FrameLayout
        android:layout_width="26dp"
        android:layout_height="26dp"
        android:layout_marginEnd="10dp"
        android:importantForAccessibility="noHideDescendants">

        <ImageView
            android:id="@+id/application_tile"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:src="@drawable/widget_tile" />

        <TextView
            android:id="@+id/application_initials"
            style="@style/WidgetText.Strong"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:gravity="center"
            android:textColor="@color/on_fill"
            android:textSize="11dp" />
    </FrameLayout>

    <TextView
        android:id="@+id/application_name"
        style="@style/WidgetText.Strong"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:maxWidth="140dp" />

    <TextView
        android:id="@+id/application_sector"
        style="@style/WidgetText.Caption"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="8dp"
        android:layout_weight="1" />

    <!-- One view per tone, so that its colours follow a theme change without an update. -->
    <TextView
        android:id="@+id/application_score_success"
        style="@style/WidgetText.Pill"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:backgroundTint="@color/success_tint"
        android:textColor="@color/success" />

    <TextView
        android:id="@+id/application_score_primary"
        style="@style/WidgetText.Pill"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:backgroundTint="@color/primary_tint"
        android:textColor="@color/primary" />

    <TextView
        android:id="@+id/application_score_warning"
        style="@style/WidgetText.Pill"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:backgroundTint="@color/warning_tint"
        android:textColor="@color/warning" />
</LinearLayout>
