<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ground" />
    <foreground android:drawable="@drawable/tally_mark" />
    <monochrome android:drawable="@drawable/tally_mark" />
</adaptive-icon>
