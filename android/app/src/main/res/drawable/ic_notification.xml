<!-- The launcher's boat in one colour, cropped to its bounds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M27,4 C16,15 10,31 9,47 L27,47 Z M31,9 C42,19 49,33 51,47 L31,47 C35,35 35,21 31,9 Z M12,51 L49,51 L45,56 L14,56 Z" />
</vector>
