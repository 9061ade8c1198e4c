<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M12,2.5L23,12H20V21H14.3V15H9.7V21H4V12H1Z" />
</vector>
