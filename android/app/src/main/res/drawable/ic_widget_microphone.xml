<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="44dp"
    android:height="44dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path
        android:fillColor="@color/danger_fill"
        android:pathData="M0,22a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:pathData="M19,15a3,3 0,0 1,6 0v7a3,3 0,0 1,-6 0zM15,21v1a7,7 0,0 0,14 0v-1M22,29v3"
        android:strokeColor="@color/on_fill"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
