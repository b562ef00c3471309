<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="44dp"
    android:height="44dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path
        android:fillColor="@color/on_fill_tint"
        android:pathData="M0,22a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:pathData="M22,12l2.5,7.5l7.5,2.5l-7.5,2.5l-2.5,7.5l-2.5,-7.5l-7.5,-2.5l7.5,-2.5zM30,12v4M28,14h4M14,29v2M13,30h2"
        android:strokeColor="@color/on_fill"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
