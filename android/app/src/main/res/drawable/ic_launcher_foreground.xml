<!-- app-icon.svg, whose 1024 units fill the central 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <path
        android:fillColor="#CFE9F6"
        android:pathData="M348 768a420 420 0 1 0 840 0a420 420 0 1 0 -840 0Z" />
    <path
        android:fillColor="#FFD465"
        android:pathData="M428 768a340 340 0 1 0 680 0a340 340 0 1 0 -680 0Z" />
    <group
        android:scaleX="7.6"
        android:scaleY="7.6"
        android:translateX="396"
        android:translateY="396">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M56 52C42 44 35 28 38 10C52 18 62 32 60 50Z" />
        <path
            android:fillColor="#121212"
            android:fillType="evenOdd"
            android:pathData="M97 40L86 44.5C85 66 71 79 52 79C45 79 39 78 34 76L14 88L17 76L4 71C18 70 29 67 37 63C22 56 13 41 13 21C33 24 51 33 61 46C62 42 63 39 65.5 36.5C62 34 60 30 60 24.5C64 28.5 69 29.5 74 30C80 30.5 84 33 86 37ZM74.1 39.6a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0 -4.8 0Z" />
    </group>
</vector>
