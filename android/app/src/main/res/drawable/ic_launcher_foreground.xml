<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group android:translateX="30" android:translateY="30">
        <path
            android:fillColor="#071952"
            android:pathData="M39,18h18l21,60H18z" />
        <path
            android:fillColor="#FFC247"
            android:pathData="M45.5,24h5v10h-5zM45.5,42h5v11h-5zM45.5,61h5v13h-5z" />
    </group>
</vector>
