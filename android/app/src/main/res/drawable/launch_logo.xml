<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="246"
    android:viewportHeight="246">
    <group android:translateX="75" android:translateY="75">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22,0h52a22,22 0 0 1 22,22v52a22,22 0 0 1 -22,22h-52a22,22 0 0 1 -22,-22v-52a22,22 0 0 1 22,-22z" />
        <path
            android:fillColor="#071952"
            android:pathData="M39,18h18l21,60H18z" />
        <path
            android:fillColor="#FFC247"
            android:pathData="M45.5,24h5v10h-5zM45.5,42h5v11h-5zM45.5,61h5v13h-5z" />
    </group>
</vector>
