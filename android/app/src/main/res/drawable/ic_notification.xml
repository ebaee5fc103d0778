<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M39,18h18l21,60H18zM45.5,24h5v10h-5zM45.5,42h5v11h-5zM45.5,61h5v13h-5z" />
    </group>
</vector>
