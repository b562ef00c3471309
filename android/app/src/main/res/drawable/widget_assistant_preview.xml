<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="120dp" android:height="120dp">
        <shape>
            <corners android:radius="22dp" />
            <solid android:color="@color/primary_fill" />
        </shape>
    </item>
    <item android:drawable="@drawable/ic_widget_sparkles" android:gravity="center" />
</layer-list>
