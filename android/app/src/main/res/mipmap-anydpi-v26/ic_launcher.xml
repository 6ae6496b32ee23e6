<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ground" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon takes only the shapes. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
