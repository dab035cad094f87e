<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8.6,25.2L38.4,18l0.9,3.6L9.5,28.8z M18.6,26.4L29.4,23.8L27.2,41h-6.4z M14.5,40.8h19v1.4h-19z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2.4" />
        <path
            android:pathData="M33,19.5C32,12 28,8.2 20,9.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12.8,10.2a5.2,5.2 0,1 0,10.4 0a5.2,5.2 0,1 0,-10.4 0z" />
    </group>
</vector>
