<!-- Mainsail, jib and hull, inside the 66 dp circle that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M51,26 C40,37 34,53 33,69 L51,69 Z" />
    <path android:fillColor="#2EC5F0" android:pathData="M55,31 C66,41 73,55 75,69 L55,69 C59,57 59,43 55,31 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M36,73 L73,73 L69,78 L38,78 Z" />
</vector>
