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
        android:pathData="M22,22h8v8h-8zM22,54h14v14h-14zM22,89h14v14h-14zM22,124h14v14h-14z"
        android:strokeColor="@color/brand"
        android:strokeLineJoin="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M50,26h110M58,61h120M58,96h90M58,131h140"
        android:strokeColor="@color/muted"
        android:strokeLineCap="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M258,26h36"
        android:strokeColor="@color/primary_tint"
        android:strokeLineCap="round"
        android:strokeWidth="20" />
    <path
        android:pathData="M280,61h14M280,96h14M280,131h14"
        android:strokeColor="@color/success_tint"
        android:strokeLineCap="round"
        android:strokeWidth="20" />
</vector>
