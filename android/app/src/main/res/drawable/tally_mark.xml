<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M40.5,38v32M49.5,38v32M58.5,38v32M67.5,38v32"
        android:strokeColor="#F5F5F5"
        android:strokeLineCap="round"
        android:strokeWidth="4.5" />
    <path
        android:pathData="M33,63L75,45"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="5.5" />
</vector>
