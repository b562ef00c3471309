<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="100dp"
    android:viewportWidth="320"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/surface"
        android:pathData="M22,0h276q22,0 22,22v116q0,22 -22,22h-276q-22,0 -22,-22v-116q0,-22 22,-22z" />
    <path
        android:fillColor="@color/brand"
        android:pathData="M22,22h8v8h-8zM22,54h26M22,76h26M22,98h26"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M50,26h70M268,26h30M72,54h130M72,76h100M72,98h150"
        android:strokeColor="@color/muted"
        android:strokeLineCap="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M30,130h260"
        android:strokeColor="@color/background"
        android:strokeLineCap="round"
        android:strokeWidth="28" />
</vector>
